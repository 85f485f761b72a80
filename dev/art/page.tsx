/** Browser entry of `render.ts`, which saves each `[data-output]` element to that path. */
import { createRoot } from "react-dom/client";

import { ICONS } from "./icons";
import { SHEETS } from "./sheets";

const outputs = [
  ...Object.entries(ICONS).map(([name, content]) => ({
    path: `assets/images/${name}.png`,
    content,
  })),
  ...Object.entries(SHEETS).map(([name, content]) => ({ path: `dist/art/${name}.png`, content })),
];

createRoot(document.body.appendChild(document.createElement("main"))).render(
  outputs.map(({ path, content }) => (
    <div key={path} data-output={path} style={{ width: "max-content" }}>
      {content}
    </div>
  )),
);
