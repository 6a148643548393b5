import { useCallback, useState, type ReactElement } from 'react';

type Props = { minHeight: number; minWidth: number; title: string; url: string };

// Below this, text is too small to read, so the app gets a smaller window instead.
const MIN_SCALE = 0.65;

/** An iframe that is drawn smaller when needed, so that the app keeps a window of the minimum size. */
export function ScaledFrame({ minHeight, minWidth, title, url }: Props): ReactElement {
  const [scale, setScale] = useState(1);
  const observeSize = useCallback(
    (element: HTMLDivElement) => {
      const observer = new ResizeObserver(() => {
        const fittingScale = Math.min(
          1,
          element.clientWidth / minWidth,
          element.clientHeight / minHeight,
        );
        setScale(Math.max(MIN_SCALE, fittingScale));
      });
      observer.observe(element);
      return (): void => {
        observer.disconnect();
      };
    },
    [minHeight, minWidth],
  );

  const size = `${100 / scale}%`;
  return (
    <div className="device" ref={observeSize}>
      <iframe
        allow="autoplay; clipboard-write"
        src={url}
        style={{ height: size, transform: scale < 1 ? `scale(${scale})` : undefined, width: size }}
        title={title}
      />
    </div>
  );
}
