/** An HTTP error as Proxmox raises it. `errors` maps refused parameters to their reasons. */
export class ApiFailure extends Error {
  constructor(status, message, errors) {
    super(message);
    Object.assign(this, { status, errors });
  }
}

export const refusedParameters = (errors) =>
  new ApiFailure(400, 'Parameter verification failed.', errors);
