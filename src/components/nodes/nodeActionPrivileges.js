export const nodeActionPrivileges = {
  startAll: 'VM.PowerMgmt',
  stopAll: 'VM.PowerMgmt',
  reboot: 'Sys.PowerMgmt',
  shutdown: 'Sys.PowerMgmt',
};
