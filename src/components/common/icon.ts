import type { ComponentType } from 'react';

/** A lucide icon or one of our own glyphs. */
export type IconComponent = ComponentType<{ size?: number; color?: string }>;
