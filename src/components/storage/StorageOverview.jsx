import NodeProblems from '@/src/components/health/NodeProblems';
import DisksSection from './DisksSection';
import LvmSection from './LvmSection';
import StoragesSection from './StoragesSection';
import ZfsSection from './ZfsSection';

export default function StorageOverview({ node, queries, disks, pools, report }) {
  return (
    <>
      <NodeProblems report={report} node={node} screen="NodeStorage" />
      <DisksSection node={node} query={queries.disks} disks={disks} />
      <LvmSection query={queries.lvm} />
      <StoragesSection section="directories" query={queries.storages} />
      <ZfsSection node={node} query={queries.zfs} pools={pools} />
      <StoragesSection section="others" query={queries.storages} />
    </>
  );
}
