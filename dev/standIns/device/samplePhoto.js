const WIDTH_PX = 1200;
const HEIGHT_PX = 1600;

const fillCircle = (drawing, x, y, radius, fillStyle) => {
  drawing.fillStyle = fillStyle;
  drawing.beginPath();
  drawing.arc(x, y, radius, 0, 2 * Math.PI);
  drawing.fill();
};

/** Draws a striped shirt with a tea stain. Returns `{ uri, width, height }`, as a capture does. */
export const drawSamplePhoto = () => {
  const canvas = document.createElement("canvas");
  Object.assign(canvas, { width: WIDTH_PX, height: HEIGHT_PX });
  const drawing = canvas.getContext("2d");

  drawing.fillStyle = "#dbeafe";
  drawing.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  drawing.fillStyle = "#a9c8f5";
  for (let x = 0; x < WIDTH_PX; x += 48) drawing.fillRect(x, 0, 12, HEIGHT_PX);
  drawing.fillStyle = "#c7dcfb";
  drawing.fillRect(252, 0, 132, HEIGHT_PX);
  for (let y = 200; y < HEIGHT_PX; y += 400) {
    fillCircle(drawing, 318, y + 4, 38, "#94a3b8");
    fillCircle(drawing, 318, y, 36, "#ffffff");
  }

  drawing.filter = "blur(14px)";
  const stainColor = "rgba(146, 84, 22, 0.4)";
  fillCircle(drawing, 680, 780, 170, stainColor);
  fillCircle(drawing, 780, 900, 110, stainColor);
  fillCircle(drawing, 600, 1040, 40, stainColor);

  return { uri: canvas.toDataURL("image/jpeg"), width: WIDTH_PX, height: HEIGHT_PX };
};
