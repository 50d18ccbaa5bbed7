import { guestsAndTemplates } from '@/src/domain/backups';
import { useResources } from '@/src/hooks/cluster/useResources';

const NONE = {};

const entryOf = ({ vmid, type, name, isTemplate }) => [vmid, { vmid, type, name, isTemplate }];

const select = (resources) => Object.fromEntries(guestsAndTemplates(resources).map(entryOf));

/** The guests and templates by ID, for ownerOf. A poll that changes only figures keeps the object. */
export const useBackupOwners = () => useResources(select).data ?? NONE;
