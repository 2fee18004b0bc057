import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import type { Page } from 'playwright-core';

extend([a11yPlugin]);

type Rgb = [red: number, green: number, blue: number];

interface TextSample {
  text: string;
  color: string;
  /** Of the element and its ancestors together. */
  opacity: number;
  /** The pixels behind the start, the middle and the end of the text. */
  backgrounds: Rgb[];
}

/** Runs in the page. `screenshot` is a PNG without text, in base64. Covered text has no sample. */
async function sampleTexts({ selectors, screenshot }: { selectors: string[]; screenshot: string }) {
  const image = new Image();
  image.src = `data:image/png;base64,${screenshot}`;
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context?.drawImage(image, 0, 0);

  return selectors.flatMap((selector): TextSample[] => {
    const element = document.querySelector(selector);
    // A pressed control is dimmed only for as long as the press lasts.
    if (!element || !context || element.closest('button:active')) return [];
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, top, width, height } = range.getBoundingClientRect();
    const y = top + height / 2;
    const backgrounds = [left + 1, left + width / 2, left + width - 1]
      .filter((x) => document.elementFromPoint(x, y) === element)
      .map((x) => [...context.getImageData(x, y, 1, 1).data.slice(0, 3)] as Rgb);

    let opacity = 1;
    for (let node: Element | null = element; node; node = node.parentElement) {
      opacity *= Number(getComputedStyle(node).opacity);
    }
    return [
      { text: element.textContent, color: getComputedStyle(element).color, opacity, backgrounds },
    ];
  });
}

function computeContrast({ color, opacity }: TextSample, [red, green, blue]: Rgb): number {
  const { r, g, b, a } = colord(color).toRgb();
  const blendChannel = (front: number, back: number) => back + (front - back) * a * opacity;
  const blendedColor = {
    r: blendChannel(r, red),
    g: blendChannel(g, green),
    b: blendChannel(b, blue),
  };
  return colord(blendedColor).contrast({ r: red, g: green, b: blue });
}

/** The lowest contrast of each visible text in `selectors` with the pixels that are drawn behind it. */
export async function measureContrasts(page: Page, selectors: string[]) {
  if (selectors.length === 0) return [];
  const screenshot = await page.screenshot({
    scale: 'css',
    style: '* { -webkit-text-fill-color: transparent !important }',
  });
  const samples = await page.evaluate(sampleTexts, {
    selectors,
    screenshot: screenshot.toString('base64'),
  });
  return samples
    .filter(({ backgrounds }) => backgrounds.length > 0)
    .map((sample) => ({
      text: sample.text,
      contrast: Math.min(
        ...sample.backgrounds.map((background) => computeContrast(sample, background)),
      ),
    }));
}
