import type { Message } from '@astro/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { plainText } from './Markdown';

/** Has a screen reader say an answer once, when it is whole, and not piece by piece. */
export function Announcer({ last }: { last: Message | undefined }): ReactElement {
  const region = useRef<View>(null);
  const awaited = useRef(false);
  const status = last?.status;
  const text = status === 'done' ? last?.text : undefined;

  useEffect(() => {
    const said = awaited.current && text ? plainText(text) : '';
    awaited.current = status === 'streaming';
    if (Platform.OS !== 'web') return void (said && AccessibilityInfo.announceForAccessibility(said));
    // A browser has no such call: it speaks what appears in a live region. A label keeps the text out of searches.
    const image = Object.assign(document.createElement('span'), { role: 'img', ariaLabel: said });
    (region.current as unknown as HTMLElement).replaceChildren(...(said ? [image] : []));
  }, [status, text]);

  return <View ref={region} aria-live="polite" style={styles.unseen} />;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
