import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import GuestRow from '@/src/components/guests/GuestRow';
import { Greyed, ListBody } from '@/src/components/kit';
import NodeRow from '@/src/components/nodes/NodeRow';
import QueryView from '@/src/components/server/QueryView';
import { nodesFullOfCache } from '@/src/domain/health/ramRules';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';
import { useHealth } from '@/src/hooks/health/useHealth';
import { space } from '@/src/theme';
import ClusterOverview from './ClusterOverview';

const DRAW_AHEAD = 120;

// Until it has measured its header, FlashList would draw enough rows to fill the whole screen.
const ROWS_IN_FIRST_FRAME = 3;

const keyOf = ({ vmid, name }) => String(vmid ?? name);

/** The Dashboard's body: the overview, then the nodes, or the guests of a single server. */
export default function DashboardList({ resources, status, onRefresh }) {
  const report = useHealth(resources);
  const openGuest = useOpenGuest();
  // FlashList measures its header only when it draws, and would miss one that has changed height.
  const [, setHeaderHeight] = useState(0);
  const { nodes, guests } = resources.data;
  const single = nodes.length === 1 ? nodes[0] : null;
  const rows = single ? guests : nodes;
  const stale = resources.isError;
  const cached = report.facts ? nodesFullOfCache(report.facts).join() : '';

  const renderRow = useCallback(
    (item) => (
      <Greyed when={stale}>
        {item.vmid ? (
          <GuestRow guest={item} onOpen={openGuest} />
        ) : (
          <NodeRow node={item} ramIsCache={cached.split(',').includes(item.name)} />
        )}
      </Greyed>
    ),
    [stale, cached, openGuest],
  );

  return (
    <ListBody
      data={report.facts ? rows : rows.slice(0, ROWS_IN_FIRST_FRAME)}
      keyExtractor={keyOf}
      drawDistance={DRAW_AHEAD}
      renderRow={renderRow}
      onRefresh={onRefresh}
      header={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <QueryView query={resources}>
            {(data) => (
              <ClusterOverview resources={data} status={status} report={report} single={single} />
            )}
          </QueryView>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
