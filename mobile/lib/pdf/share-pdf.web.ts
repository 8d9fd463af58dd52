// In a browser expo-print ignores its HTML and prints the screen, so the page goes into a frame of its own.
export async function sharePdf(html: string, name: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = name;
  frame.tabIndex = -1;
  frame.ariaHidden = 'true';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  frame.srcdoc = html;
  // A frame's load event waits for its images.
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });

  // Browsers suggest the top page's title as the file's name.
  const title = document.title;
  document.title = name;
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
  document.title = title;
}
