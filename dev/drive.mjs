// How browser tests and benchmarks find things: by role and name, as a person does.

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const tap = (scope, name) => button(scope, name).tap();

/** Earlier screens of a stack stay in the page, so only what shows counts. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export async function enterCluster(page, connectionName) {
  await page
    .getByRole('button', { name: new RegExp(`^${connectionName}`) })
    .first()
    .tap();
  await button(page, 'Search guests').waitFor();
}

/** Waits until the Dashboard stands still: each problem that is found moves the nodes down. */
export async function untilChecked(page) {
  await text(page, 'guests running').waitFor();
  await text(page, 'Still checking').waitFor({ state: 'hidden' });
}

/** Waits until the app knows where the cluster's second node is, and its certificate. */
export const untilAddressesSaved = (page, { world }) =>
  page.waitForFunction(
    (facts) => facts.every((fact) => Object.values(localStorage).join().includes(fact)),
    ['127.0.0.2', world.nodes[1].fingerprint],
  );
