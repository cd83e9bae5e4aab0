export const PLASTIC_FAMILIES = [
  'base', 'grip', 'premium_durable', 'premium_translucent', 'blend', 'other',
];
