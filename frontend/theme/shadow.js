export const PANEL_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)' };
