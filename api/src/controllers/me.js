export const meRoutes = [
  { method: 'get', path: '/me', summary: 'The signed-in account', access: 'signed_in', handle: ({ user }) => ({ data: user }) },
];
