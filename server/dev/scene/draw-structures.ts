import type { Fence, GroundPoint, House, Vector } from './scene-layout.js';
import { mixVectors, type SceneObject, type SceneView } from './scene-view.js';
import { createRandom, drawRepeated, lightenColour } from './svg.js';

const TRIM_COLOUR = '#fffdf6';
const STOREY_HEIGHT = 2.6;
const EAVES_OVERHANG = 0.25;

/** A vertical plane. Positions on it are metres along it from its start, and metres up. */
class Wall {
  readonly length: number;
  private readonly light: number;

  constructor(
    private readonly view: SceneView,
    private readonly from: GroundPoint,
    private readonly to: GroundPoint,
  ) {
    this.length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const [normalX, normalY] = [(to[1] - from[1]) / this.length, (from[0] - to[0]) / this.length];
    const cameraSide = -Math.sign(normalX * from[0] + normalY * from[1]);
    const incidence = cameraSide * (normalX * view.sun[0] + normalY * view.sun[1]);
    this.light = view.shadowOpacity * (incidence > 0 ? incidence * 0.3 : -0.7);
  }

  getVertex(distance: number, z: number): Vector {
    return mixVectors([...this.from, z], [...this.to, z], distance / this.length);
  }

  getPanel(start: number, bottom: number, width: number, height: number): Vector[] {
    return [
      this.getVertex(start, bottom + height),
      this.getVertex(start, bottom),
      this.getVertex(start + width, bottom),
      this.getVertex(start + width, bottom + height),
    ];
  }

  drawFace(vertices: Vector[], colour: string): string {
    return this.view.drawFace(vertices, lightenColour(colour, this.light));
  }

  drawPanel(start: number, bottom: number, width: number, height: number, colour: string): string {
    return this.drawFace(this.getPanel(start, bottom, width, height), colour);
  }
}

export function drawFence(view: SceneView, { kind, from, to, height, colour }: Fence): SceneObject {
  const wall = new Wall(view, from, to);
  const random = createRandom(from[0] + to[1]);
  const isPicket = kind === 'pickets';
  const boardCount = Math.round(wall.length / 0.17);
  const spacing = wall.length / boardCount;
  const width = spacing * (isPicket ? 0.6 : 0.92);
  const backing = isPicket
    ? drawRepeated(2, (rail) =>
        wall.drawPanel(
          0,
          height * (0.22 + rail / 2),
          wall.length,
          0.08,
          lightenColour(colour, -0.2),
        ),
      )
    : wall.drawPanel(0, 0, wall.length, height, lightenColour(colour, -0.4));
  const boards = drawRepeated(boardCount, (index) => {
    const tip = wall.getVertex(index * spacing + width / 2, height * (isPicket ? 1.09 : 1.025));
    const outline = [...wall.getPanel(index * spacing, 0, width, height), tip];
    return wall.drawFace(outline, lightenColour(colour, random(-0.07, 0.12)));
  });
  return {
    distance: Math.max(from[1], to[1]),
    svg: backing + boards,
    occluders: [wall.getPanel(0, 0, wall.length, height)],
  };
}

/** Draws a house whose ridge runs left to right, with its door in the wall facing the camera. */
export function drawHouse(view: SceneView, house: House): SceneObject {
  const [left, near, right, far] = house.footprint;
  const ridgeHeight = house.wallHeight + (far - near) * 0.36;
  const front = new Wall(view, [left, near], [right, near]);
  const back = new Wall(view, [left, far], [right, far]);
  const leftSide = new Wall(view, [left, near], [left, far]);
  const rightSide = new Wall(view, [right, near], [right, far]);
  const getOutline = (wall: Wall): Vector[] => wall.getPanel(0, 0, wall.length, house.wallHeight);
  const getGable = (wall: Wall): Vector[] => [
    ...getOutline(wall),
    wall.getVertex(wall.length / 2, ridgeHeight),
  ];
  const ridge = new Wall(view, [left, (near + far) / 2], [right, (near + far) / 2]);

  const side = left > 0 ? leftSide : rightSide;
  const svg =
    side.drawFace(getGable(side), house.wallColour) +
    drawFacade(side, house, false) +
    front.drawFace(getOutline(front), house.wallColour) +
    drawFacade(front, house, true) +
    front.drawPanel(
      0,
      house.wallHeight - 0.2,
      front.length,
      0.2,
      lightenColour(house.wallColour, -0.3),
    ) +
    drawRoof(view, house, ridgeHeight);
  const occluders = [
    getOutline(front),
    getOutline(back),
    getGable(leftSide),
    getGable(rightSide),
    ...[front, back].map((wall) => [
      wall.getVertex(0, house.wallHeight),
      wall.getVertex(wall.length, house.wallHeight),
      ridge.getVertex(ridge.length, ridgeHeight),
      ridge.getVertex(0, ridgeHeight),
    ]),
  ];
  return { distance: near, svg, occluders };
}

function drawFacade(wall: Wall, house: House, hasDoor: boolean): string {
  const cladding = drawRepeated(Math.floor(house.wallHeight / 0.2), (index) =>
    wall.drawPanel(0, index * 0.2, wall.length, 0.018, lightenColour(house.wallColour, -0.14)),
  );
  const bayCount = Math.max(1, Math.floor(wall.length / 1.8));
  const openings = drawRepeated(house.wallHeight / STOREY_HEIGHT, (storey) =>
    drawRepeated(bayCount, (bay) => {
      const center = ((bay + 0.5) * wall.length) / bayCount;
      return hasDoor && storey === 0 && bay === Math.floor(bayCount / 2)
        ? drawDoor(wall, center, house.doorColour)
        : drawWindow(wall, center, 0.95 + storey * STOREY_HEIGHT, house.doorColour);
    }),
  );
  return cladding + wall.drawPanel(0, 0, wall.length, 0.2, '#a39b8e') + openings;
}

function drawWindow(wall: Wall, center: number, sill: number, shutterColour: string): string {
  const panes = drawRepeated(4, (index) => {
    const [column, row] = [index % 2, Math.floor(index / 2)];
    const colour = row === 0 ? '#5b8fb0' : '#8fc1dd';
    return wall.drawPanel(
      center - 0.38 + column * 0.4,
      sill + 0.07 + row * 0.5,
      0.36,
      0.46,
      colour,
    );
  });
  return (
    wall.drawPanel(center - 0.72, sill + 0.03, 1.44, 1.04, shutterColour) +
    wall.drawPanel(center - 0.45, sill, 0.9, 1.1, TRIM_COLOUR) +
    wall.drawPanel(center - 0.55, sill - 0.06, 1.1, 0.07, TRIM_COLOUR) +
    panes
  );
}

function drawDoor(wall: Wall, center: number, colour: string): string {
  return (
    wall.drawPanel(center - 0.52, 0, 1.04, 2.08, TRIM_COLOUR) +
    wall.drawPanel(center - 0.43, 0.08, 0.86, 1.92, colour) +
    wall.drawPanel(center - 0.27, 1.25, 0.54, 0.56, '#a9d3e8') +
    wall.drawPanel(center - 0.27, 0.28, 0.54, 0.68, lightenColour(colour, -0.15)) +
    wall.drawPanel(center + 0.3, 1.04, 0.07, 0.07, '#f3cf62')
  );
}

function drawRoof(view: SceneView, house: House, ridgeHeight: number): string {
  const [left, near, right, far] = house.footprint;
  const random = createRandom(left);
  const width = right - left + 2 * EAVES_OVERHANG;
  const [columnCount, rowCount] = [Math.round(width / 0.3), Math.round((far - near) * 2.2)];
  const getVertex = (column: number, row: number): Vector => {
    const x = left - EAVES_OVERHANG + (width * column) / columnCount;
    const eaves: Vector = [x, near - EAVES_OVERHANG, house.wallHeight - 0.05];
    return mixVectors(eaves, [x, (near + far) / 2, ridgeHeight + 0.05], row / rowCount);
  };
  const getTile = (column: number, row: number, columns: number, rows: number): Vector[] => [
    getVertex(column, row),
    getVertex(column + columns, row),
    getVertex(column + columns, row + rows),
    getVertex(column, row + rows),
  ];
  const tiles = drawRepeated(rowCount, (row) =>
    drawRepeated(columnCount, (column) =>
      view.drawFace(
        getTile(column, row, 0.96, 0.86),
        lightenColour(house.roofColour, random(-0.1, 0.12)),
      ),
    ),
  );
  const underlay = getTile(0, 0, columnCount, rowCount);
  return view.drawFace(underlay, lightenColour(house.roofColour, -0.3)) + tiles;
}
