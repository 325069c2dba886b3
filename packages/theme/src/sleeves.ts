export interface SleevePalette {
  ground: string;
  figure: string;
  detail: string;
}

/** Inks for the sleeves, backdrops and avatars that are drawn where there is no photo. */
export const sleevePalettes: [SleevePalette, ...SleevePalette[]] = [
  { ground: '#17405C', figure: '#5FB4D9', detail: '#F3E3C3' },
  { ground: '#7A2E26', figure: '#EE8B4F', detail: '#FBE2B4' },
  { ground: '#1F4D3F', figure: '#8CC084', detail: '#F1EFD0' },
  { ground: '#3E2C63', figure: '#C084D6', detail: '#FFD9A8' },
  { ground: '#6B4A14', figure: '#EDB93F', detail: '#FFF3D1' },
  { ground: '#6E2348', figure: '#F07C9B', detail: '#FFE3DA' },
  { ground: '#232B45', figure: '#E2584D', detail: '#EDE6D6' },
  { ground: '#0F4F55', figure: '#F29E6B', detail: '#D6F2EA' },
  { ground: '#34383F', figure: '#C9D36A', detail: '#F4F1E8' },
  { ground: '#263A85', figure: '#8FA7F5', detail: '#FFD3C2' },
];
