import { hasServerReason, ProxmoxError } from '@/src/proxmox/errors';
import { t } from '@/src/strings';

/**
 * Any thrown value as a `title` and a `message` for the user.
 * `needs` names the privilege for a 403 whose own words were lost, as on iPhones before 8.4.
 */
export function describeError(error, needs) {
  const kind = error instanceof ProxmoxError ? error.kind : 'unexpected';
  const title = t(`errors.${kind}.title`, { node: error?.node });
  if (error?.missing) return { title, message: t('errors.forbidden.privilege', error.missing) };
  if (hasServerReason(error) && error.detail) return { title, message: error.detail };
  if (kind === 'forbidden' && needs)
    return { title, message: t('errors.forbidden.needs', { privilege: needs }) };
  return { title, message: t(`errors.${kind}.message`, { status: error?.status }) };
}
