import type { Status } from '@hourwell/core';

/** A ground, text that keeps 4.5:1 on it, and a stronger mark for edges, dots and charts. */
export interface Tint {
  fill: string;
  text: string;
  mark: string;
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  raised: string;
  line: string;
  /** The outline of something to fill in or switch, which needs 3:1 where a hairline does not. */
  outline: string;
  ink: string;
  inkSoft: string;
  inkFaint: string;
  accent: string;
  onAccent: string;
  wash: string;
  freeTime: string;
  blockedTime: string;
  pressed: string;
  scrim: string;
  status: Record<Status, Tint>;
  tone: Record<Tone, Tint>;
}

function withTones(base: Omit<Palette, 'tone'>): Palette {
  return {
    ...base,
    tone: {
      neutral: { fill: base.raised, text: base.inkSoft, mark: base.inkFaint },
      info: { fill: base.wash, text: base.accent, mark: base.accent },
      success: base.status.completed,
      warning: base.status.pending,
      error: base.status.noShow,
    },
  };
}

export const lightPalette = withTones({
  scheme: 'light',
  page: '#f3f6f8',
  card: '#ffffff',
  raised: '#e6edf1',
  line: '#d3dde3',
  outline: '#7f8f9d',
  ink: '#14212b',
  inkSoft: '#44566a',
  inkFaint: '#57687a',
  accent: '#0b6f6b',
  onAccent: '#ffffff',
  wash: '#dff1ef',
  freeTime: '#ffffff',
  blockedTime: '#d5dbe0',
  pressed: 'rgba(20, 33, 43, 0.07)',
  scrim: 'rgba(9, 14, 19, 0.4)',
  status: {
    pending: { fill: '#fdf0d2', text: '#7a5200', mark: '#c07f00' },
    scheduled: { fill: '#dfe9ff', text: '#1f47a8', mark: '#3d6fe0' },
    completed: { fill: '#dbf3e3', text: '#14602f', mark: '#2a9354' },
    noShow: { fill: '#fde2e2', text: '#9c2121', mark: '#d64545' },
    cancelled: { fill: '#ebe5f5', text: '#57448a', mark: '#8671bd' },
  },
});

export const darkPalette = withTones({
  scheme: 'dark',
  page: '#090e13',
  card: '#111922',
  raised: '#1a2530',
  line: '#263441',
  outline: '#5a6b7b',
  ink: '#e4edf3',
  inkSoft: '#a3b3c2',
  inkFaint: '#8c9dae',
  accent: '#4fd1c5',
  onAccent: '#04211f',
  wash: '#10302f',
  freeTime: '#17222d',
  blockedTime: '#333c46',
  pressed: 'rgba(228, 237, 243, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  status: {
    pending: { fill: '#3a2d0c', text: '#f5cf7a', mark: '#e3aa2e' },
    scheduled: { fill: '#172b57', text: '#b1c8ff', mark: '#6b96ff' },
    completed: { fill: '#11341f', text: '#92e0ae', mark: '#43c078' },
    noShow: { fill: '#411a1c', text: '#ffb0b0', mark: '#f07070' },
    cancelled: { fill: '#2a2342', text: '#cbbdf0', mark: '#9f8ad6' },
  },
});
