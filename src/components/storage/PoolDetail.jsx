import { useTranslation } from 'react-i18next';
import { Card, Notice, RowGroup, Section, Text } from '@/src/components/kit';
import { formatBytes, formatPercent, NO_VALUE } from '@/src/domain/format';
import { diskOfMember, hasErrorCounts, poolConcerns, stateTone } from '@/src/domain/poolHealth';
import { fractionOf } from '@/src/domain/usage';
import { useDisks } from '@/src/hooks/storage/useDisks';
import { usePools } from '@/src/hooks/storage/usePools';
import MemberRow from './MemberRow';
import PoolUsage from './PoolUsage';
import { describePoolConcern } from './poolWords';
import ScanCard from './ScanCard';
import Vitals from './Vitals';

export default function PoolDetail({ node, name, status }) {
  const { t } = useTranslation();
  const disks = useDisks(node).data ?? [];
  const pool = usePools(node).data?.pools.find((each) => each.name === name) ?? {};
  const { state, scan, groups, advice, dataErrors } = status;
  const concerns = poolConcerns(status);
  const tone = concerns[0]?.tone ?? stateTone(state);
  const free = fractionOf(pool.used, pool.size) === null ? null : pool.size - pool.used;
  const ownWords = [...advice, dataErrors].filter(Boolean).join('\n\n');

  return (
    <>
      {concerns.length > 0 && (
        <Notice
          tone={tone}
          title={t(`storage.problems.pool.${tone}`, { name })}
          message={concerns.map(describePoolConcern).join('\n')}
        />
      )}
      <Card>
        <Vitals
          items={[
            { label: t('storage.zfs.state'), value: state ?? NO_VALUE, tone },
            { label: t('storage.zfs.free'), value: formatBytes(free) },
            {
              label: t('storage.zfs.fragmented'),
              value: formatPercent(fractionOf(pool.fragmentedPercent, 100)),
            },
          ]}
        />
        <PoolUsage pool={pool} />
      </Card>
      <ScanCard name={name} scan={scan} />
      {groups.map(({ role, members }) => (
        <Section key={role} title={t(`storage.zfs.roles.${role}`)}>
          <RowGroup>
            {members.map((member, index) => (
              <MemberRow
                key={index}
                node={node}
                member={member}
                disk={diskOfMember(member, disks)}
              />
            ))}
          </RowGroup>
          {hasErrorCounts({ members }) && (
            <Notice tone="muted" message={t('storage.zfs.lostUnit', { name })} />
          )}
        </Section>
      ))}
      {ownWords ? (
        <Section title={t('storage.zfs.advice')}>
          <Card>
            <Text selectable>{ownWords}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
