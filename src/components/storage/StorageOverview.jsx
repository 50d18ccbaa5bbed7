import DisksSection from './DisksSection';
import LvmSection from './LvmSection';
import StoragesSection from './StoragesSection';
import TroubleSection from './TroubleSection';
import ZfsSection from './ZfsSection';

export default function StorageOverview({ node, queries, disks, pools, problems }) {
  return (
    <>
      {problems.length > 0 && <TroubleSection node={node} problems={problems} />}
      <DisksSection node={node} query={queries.disks} disks={disks} />
      <LvmSection query={queries.lvm} />
      <StoragesSection section="directories" query={queries.storages} />
      <ZfsSection node={node} query={queries.zfs} pools={pools} />
      <StoragesSection section="others" query={queries.storages} />
    </>
  );
}
