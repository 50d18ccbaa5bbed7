export const nodeTones = { online: 'good', offline: 'danger', unknown: 'warning' };
