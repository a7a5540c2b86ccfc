type Attributes = Record<string, string | undefined>;

/** The attributes of each element named `tag`. Enough for manifests and resources, which have no `>` in values. */
export function elements(xml: string, tag: string): Attributes[] {
  const live = xml.replace(/<!--[\s\S]*?-->/g, '');
  return [...live.matchAll(new RegExp(`<${tag}\\s([^>]*)>`, 'g'))].map(([, attributes = '']) =>
    Object.fromEntries(
      [...attributes.matchAll(/([\w:]+)="([^"]*)"/g)].map(([, name, value]) => [name, value]),
    ),
  );
}

/** A property list's value as text: a string, `true` or `false`, or the strings of an array. */
export function plistValue(plist: string, key: string): string[] {
  const value = new RegExp(`<key>${key}</key>\\s*(?:<(true|false)/>|<(string|array)>([\\s\\S]*?)</\\2>)`);
  const [, flag, , content] = value.exec(plist) ?? [];
  return (flag ?? content ?? '')
    .split(/<\/?string>/)
    .map((text) => text.trim())
    .filter(Boolean);
}
