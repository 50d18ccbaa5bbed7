import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';
import { nodeTones } from './nodeLooks';

export default function SilentNodeNotice({ name, status }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={nodeTones[status]}
      title={t(`cluster.node.silent.${status}.title`, { name })}
      message={t(`cluster.node.silent.${status}.message`)}
    />
  );
}
