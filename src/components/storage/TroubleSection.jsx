import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '@/src/components/kit';
import { troubleRows } from './troubleRows';

export default function TroubleSection({ node, problems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('cluster.attention.title')}>
      <RowGroup>
        {problems.map((problem) => {
          const { screen, params, ...row } = troubleRows[problem.kind](problem);
          return (
            <Row
              key={row.title}
              tone={problem.tone}
              lines={0}
              {...row}
              onPress={screen && (() => navigation.navigate(screen, { node, ...params }))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
