import type { WarningSymbol } from '@/lib/api/generated';

const CIRCLE = 'M11 24a13 13 0 1 0 26 0a13 13 0 1 0-26 0';
const BRACKETS = 'M9 12a19 19 0 0 0 0 24M39 12a19 19 0 0 1 0 24';
const EXCLAMATION_MARK = 'M24 17v8M24 30.5v.1';
const OIL_CAN = 'M10 20h14l4 4l14-6l-12 15H10zM10 21l-7-3v6l7 3M17 20v-5M13 15h8M44 25v3';
const WAVE = 'M8 40q4-3 8 0t8 0t8 0t8 0';

/** Outlines in a 48 by 48 box. */
export const SYMBOL_PATHS: Record<WarningSymbol, string> = {
  oil_pressure: OIL_CAN,
  oil_level: OIL_CAN + WAVE,
  brake: CIRCLE + BRACKETS + EXCLAMATION_MARK,
  coolant: `M24 7v20M24 11h7M24 16h7M24 21h7M21 30a3 3 0 1 0 6 0a3 3 0 1 0-6 0M7 32q4-3 9 0M32 32q4-3 9 0${WAVE}`,
  battery: 'M6 16h36v21H6zM12 16v-4h6v4M30 16v-4h6v4M12 25h6M30 25h6M33 22v6',
  engine:
    'M9 19h5l3-4h13l3 5h3v3h3v-3h5v14h-5v-3h-3v6H20l-5-5H9zM4 20v11M4 25.5h5M23 15v-4M17 11h12',
  abs: 'M6 24a18 18 0 1 0 36 0a18 18 0 1 0-36 0M6 10a23 23 0 0 0 0 28M42 10a23 23 0 0 1 0 28M11 29l3.5-10l3.5 10M13 26h3M22 24h2c4 0 4 5 0 5h-2V19h2c3 0 3 5 0 5M36 20c-3-3-8 2-3 4s1 7-2 4',
  airbag:
    'M9 11a4 4 0 1 0 8 0a4 4 0 1 0-8 0M27 17a8 8 0 1 0 16 0a8 8 0 1 0-16 0M14 20l4 13h12l6 9M7 22l5 17h14',
  tyre_pressure: `M15 9v4c-9 7-8 19-2 25h22c6-6 7-18-2-25V9M14 38v3M21 38v3M27 38v3M34 38v3${EXCLAMATION_MARK}`,
  steering: 'M5 24a15 15 0 1 0 30 0a15 15 0 1 0-30 0M5 23q15-5 30 0M20 21v18M43 14v13M43 33v.1',
  glow_plug: 'M5 14c0 8 3 20 12 20c9 0 8-16 2-16s-6 16 5 16s11-16 5-16s-7 16 2 16c9 0 12-12 12-20',
  service: 'M30 8a10 10 0 0 0-9 13L8 35l5 5l14-13a10 10 0 0 0 13-11l-6 6l-6-2l-2-5l6-7z',
  other: `M24 6L43 38H5z${EXCLAMATION_MARK}`,
};
