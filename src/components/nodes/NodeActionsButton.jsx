import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, MenuSheet, useSheet } from '@/src/components/kit';
import ProPill from '@/src/components/pro/ProPill';
import { useProGate } from '@/src/hooks/pro/useProGate';
import { useProStanding } from '@/src/hooks/pro/useProStanding';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';
import { space } from '@/src/theme';
import { nodeActionLooks } from './nodeActionLooks';
import { nodeActionPrivileges } from './nodeActionPrivileges';
import NodeActionQuestion from './NodeActionQuestion';

/** `actions` comes from useNodeActions. */
export default function NodeActionsButton({ node, actions }) {
  const { t } = useTranslation();
  const withPro = useProGate();
  const locked = useProStanding() !== 'active';
  const lacks = useLacksPrivilege();
  const menu = useSheet();
  const question = useSheet();
  const pill = locked && <ProPill />;

  const ask = (action) => question.show({ action, opening: (question.subject?.opening ?? 0) + 1 });

  const items = Object.entries(nodeActionLooks).map(([action, looks]) => ({
    ...looks,
    label: t(`nodeActions.${action}.label`),
    subtitle: t(`nodeActions.${action}.purpose`),
    trailing: pill,
    disabled: !actions.possible,
    onPress: () => withPro(() => ask(action)),
    ...(lacks(nodeActionPrivileges[action]) && {
      subtitle: t('errors.forbidden.lacks', { privilege: nodeActionPrivileges[action] }),
      disabled: true,
    }),
  }));

  return (
    <>
      <Button
        label={t('nodeActions.label')}
        variant="secondary"
        trailing={pill}
        busy={actions.busy}
        disabled={!actions.possible}
        style={styles.button}
        onPress={() => menu.show()}
      />
      <MenuSheet title={node.name} items={items} {...menu.props} />
      {question.subject && (
        <NodeActionQuestion
          node={node}
          {...question.subject}
          blocked={!actions.possible}
          onRun={actions.run}
          {...question.props}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: space.md } });
