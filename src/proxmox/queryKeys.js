// Every query's key, less the connection id that goes in front. Refreshing a key also refreshes
// those that are built on it.

export const resourcesKey = () => ['resources'];
export const resourcesPartKey = (part) => [...resourcesKey(), part];
export const clusterStatusKey = () => ['clusterStatus'];
export const nodeFingerprintsKey = () => ['nodeFingerprints'];
export const addressCheckKey = (address) => ['addressCheck', address];
export const privilegesKey = () => ['privileges'];
export const historyKey = ({ node, vmid }, timeframe) => ['history', node, vmid, timeframe];

export const nodeStatusKey = (node) => ['nodeStatus', node];
export const confirmationKey = (opening) => ['confirmation', opening];

export const allGuestsKey = () => ['guest'];
export const guestKey = (vmid) => [...allGuestsKey(), vmid];
export const guestConfigKey = ({ vmid, node }) => [...guestKey(vmid), 'config', node];
export const guestStateKey = ({ vmid, node }) => [...guestKey(vmid), 'state', node];
export const guestTasksKey = ({ vmid, node }) => [...guestKey(vmid), 'tasks', node];
export const guestAddressesKey = ({ vmid, node }) => [...guestKey(vmid), 'addresses', node];
export const guestStopKey = ({ vmid }, startUpid) => [...guestKey(vmid), 'stop', startUpid];
export const lostActionKey = (vmid) => ['lostAction', vmid];

export const listedStoragesKey = () => ['listedStorages'];
export const storageConfigsKey = () => ['storageConfigs'];
export const nodeStoragesKey = (node) => ['nodeStorages', node];
export const disksKey = (node) => ['disks', node];
export const smartKey = (node, devpath) => ['smart', node, devpath];
export const lvmKey = (node) => ['lvm', node];
export const poolsKey = (node) => ['pools', node];
export const poolStatusKey = (node, name) => ['poolStatus', node, name];

export const taskListKey = (node, filter) => ['taskList', node, filter];
export const taskStatusKey = (upid) => ['taskStatus', upid];
export const bulkPowerCheckKey = (upid) => ['bulkPowerCheck', upid];
export const taskDetailKey = (upid) => ['taskDetail', upid];
export const taskFailureKey = (upid) => ['taskFailure', upid];
export const seesAllTasksKey = (node) => ['seesAllTasks', node];
export const taskEndTimeKey = (upid) => ['taskEndTime', upid];
export const earlierLogKey = (upid, end) => ['earlierLog', upid, end];

export const clusterTaskResultsKey = () => ['clusterTaskResults'];
export const nodeTaskResultsKey = (node, type) => ['nodeTaskResults', node, type];
export const backupRequestKey = (upid) => ['backupRequest', upid];
export const backupJobsKey = () => ['backupJobs'];
export const cephHealthKey = (node) => ['cephHealth', node];
export const certificateKey = (node) => ['certificate', node];
export const haStatusKey = () => ['haStatus'];
export const reachabilityKey = (addresses) => ['reachability', addresses];
export const replicatedGuestsKey = () => ['replicatedGuests'];
export const replicationJobsKey = (node) => ['replicationJobs', node];
export const stoppedGuestTasksKey = ({ vmid, node }) => [...guestKey(vmid), 'whyStopped', node];

export const allBackupsKey = () => ['backups'];
export const backupsKey = ({ node, storage, vmid }) => [...allBackupsKey(), node, storage, vmid];
export const runningBackupsKey = (node) => ['runningBackups', node];
export const backupPrivilegesKey = (storages, vmid) => ['backupPrivileges', storages, vmid];
