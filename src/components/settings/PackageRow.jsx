import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import { Icon, Row } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';

export default function PackageRow({ name, version, licence, homePage, onOpen }) {
  return (
    <Row
      title={name}
      subtitle={joinFacts(version, licence)}
      lines={0}
      trailing={<Icon icon={LinkSquare02Icon} tone="muted" size={18} />}
      onPress={() => onOpen(homePage)}
    />
  );
}
