import sharp from 'sharp';

const SIZE = { width: 1200, height: 900 };
const PAINTS = ['#eef1f4', '#2f6db5', '#c8402f'];

/** Drawings that stand in for photos. They hold no text, since a machine may have no fonts. */
const SCENES = {
  bodywork: (paint: string) => `${yard()}
    <path d="M40 205V95q0-15 15-15h205q14 0 23 12l37 48 33 10q12 4 12 18v37z" fill="${paint}"/>
    <path d="M240 94h22q7 0 11 6l29 40h-62z" fill="#26323f"/>
    <path d="M228 84v118M140 84v118" stroke="#0003" stroke-width="2"/>
    <path d="M40 190h325v17H40z" fill="#30363d"/><path d="M350 157h14v12h-14z" fill="#ffe9a8"/>
    ${wheel(105, 208, 26)}${wheel(298, 208, 26)}
    <ellipse cx="178" cy="160" rx="30" ry="14" fill="#0003"/><ellipse cx="184" cy="163" rx="17" ry="7" fill="#0003"/>
    <path d="M128 152l92 12M136 161l78 9M150 171l52 4" stroke="#777" stroke-width="2" stroke-linecap="round"/>`,
  tyre: (paint: string) => `${yard()}
    <path d="M0 0h400v190h-65a135 135 0 0 0-270 0H0z" fill="${paint}"/>
    <path d="M65 190a135 135 0 0 1 270 0z" fill="#0d0f12"/>${wheel(200, 182, 108)}
    <path d="M258 112l16 13-4 7 17 19" fill="none" stroke="#c9bfa8" stroke-width="4" stroke-linejoin="round"/>`,
  glass: (paint: string) => `<path d="M0 0h400v300H0z" fill="${paint}"/>
    <path d="M60 30h280l45 200H15z" fill="#5f7f9b" stroke="#16191d" stroke-width="10" stroke-linejoin="round"/>
    <path d="M120 35h50L95 225H40z" fill="#fff2"/>
    <path d="M90 228l105-24M225 228l105-24" stroke="#16191d" stroke-width="5" stroke-linecap="round"/>
    <g fill="none" stroke="#fff" stroke-width="1.5"><circle cx="250" cy="125" r="7"/><circle cx="250" cy="125" r="15" opacity=".5"/>
    <path d="M250 125l-40-18-38 4-30-14M250 125l34-30 8-26M250 125l48 14 30 22M250 125l-12 40M250 125l-6-34"/></g>`,
  dashboard: () => `<path d="M0 0h400v300H0z" fill="#14171b"/>${dial(108, -50)}${dial(292, -115)}
    <path d="M200 200l26 44h-52z" fill="#ffb020" stroke="#ffb020" stroke-width="6" stroke-linejoin="round"/>
    <path d="M200 213v16m0 8v1" stroke="#14171b" stroke-width="5" stroke-linecap="round"/>`,
  leak: (paint: string) => `${yard()}<path d="M0 0h400v120H0z" fill="${paint}"/>
    <path d="M0 105h400v35H0z" fill="#30363d"/>${wheel(70, 150, 75)}
    <path d="M170 245q10-26 70-22t95 12q25 22-45 32t-120-22z" fill="#1d1710" opacity=".85"/>
    <path d="M250 160q9 16 0 19-9-3 0-19zM250 195q7 13 0 15-7-2 0-15z" fill="#1d1710"/>`,
};
export type Scene = keyof typeof SCENES;

export interface Picture {
  bytes: Buffer;
  width: number;
  height: number;
}

/** For each scene, one set of pictures in each paint: an overall view, then a close one. */
export type Pictures = Record<Scene, Picture[][]>;

export async function drawPictures(): Promise<Pictures> {
  const views = ['0 0 400 300', '110 80 220 165'];
  const drawn = Object.entries(SCENES).map(async ([scene, draw]) => [
    scene,
    await Promise.all(PAINTS.map((paint) => Promise.all(views.map((view) => render(draw(paint), view))))),
  ]);
  return Object.fromEntries(await Promise.all(drawn));
}

async function render(drawing: string, view: string): Promise<Picture> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}" viewBox="${view}">${drawing}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { ...SIZE, bytes };
}

function yard(): string {
  return `<path d="M0 0h400v300H0z" fill="#b9cfe2"/><path d="M0 50h150v140H0zM170 100h230v90H170z" fill="#93a3b2"/>
    <path d="M0 190h400v110H0z" fill="#737980"/><path d="M20 300l50-55M380 300l-50-55" stroke="#e8e3c8" stroke-width="4"/>`;
}

function wheel(x: number, y: number, radius: number): string {
  return `<g transform="translate(${x} ${y}) scale(${radius / 100})">
    <circle r="100" fill="#23262a"/><circle r="58" fill="#b8bec6"/><circle r="14" fill="#4a5058"/>
    <circle r="38" fill="none" stroke="#4a5058" stroke-width="13" stroke-dasharray="14 15.8"/></g>`;
}

function dial(x: number, degrees: number): string {
  return `<g transform="translate(${x} 135)"><circle r="78" fill="#1e232a" stroke="#59626e" stroke-width="3"/>
    <path d="M-47 47a66 66 0 1 1 94 0" fill="none" stroke="#dfe6ee" stroke-width="9" stroke-dasharray="2 17.3"/>
    <path d="M0 8V-56" stroke="#ff5a45" stroke-width="4" transform="rotate(${degrees})"/><circle r="9" fill="#59626e"/></g>`;
}
