import { RowGroup, Section } from '@/src/components/kit';

export default function PreferenceGroup({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(({ id, Control, ...props }) => (
          <Control key={id} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}
