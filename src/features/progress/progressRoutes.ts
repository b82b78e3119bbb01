export const progressRoutes = { badges: '/badges', trends: '/trends' };
