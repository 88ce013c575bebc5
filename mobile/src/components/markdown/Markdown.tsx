import { useMemo, useState, type ReactNode } from 'react';
import { Text as NativeText, View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked';
import type { Handoff } from '../../device/device';
import { useDevice } from '../../session/context';
import { colors, fonts } from '../../theme/theme';
import { PhotoTile } from '../photos/PhotoTile';
import { Button } from '../ui/Button';
import { ImageIcon } from '../ui/icons';
import { toast } from '../ui/toast';
import { escapeLiteralStars } from './literal-stars';

const isWebLink = (href: string): boolean => /^https?:\/\//i.test(href);

/** Another site would learn that this phone has Townbell, so its picture loads only when asked for. */
function OutsidePicture({ uri, label }: { uri: string; label: string }): ReactNode {
  const [isWanted, setWanted] = useState(false);
  if (isWanted) return <PhotoTile large source={uri} label={label} />;
  return (
    <Button
      title={`Show a picture from ${uri.split('/')[2] ?? 'the web'}`}
      variant="outline"
      icon={ImageIcon}
      onPress={() => setWanted(true)}
    />
  );
}

/** The library already shows HTML as plain text. This keeps its links and pictures in bounds too. */
class CarefulRenderer extends Renderer {
  constructor(private readonly openPage: Handoff['openPage']) {
    super();
  }

  override link(children: string | ReactNode[], href: string, styles?: TextStyle): ReactNode {
    if (!isWebLink(href)) return this.text(children, body);
    const open = (): void =>
      void this.openPage(href).catch(() => toast('That link could not be opened.'));
    return (
      <NativeText key={this.getKey()} role="link" style={styles} onPress={open}>
        {children}
      </NativeText>
    );
  }

  override image(uri: string, alt?: string): ReactNode {
    const label = alt || 'picture';
    if (/^\/media\/[\w-]+$/.test(uri))
      return <PhotoTile key={this.getKey()} large source={uri} label={label} />;
    return isWebLink(uri) ? <OutsidePicture key={this.getKey()} uri={uri} label={label} /> : null;
  }

  override linkImage(_href: string, uri: string, alt?: string): ReactNode {
    return this.image(uri, alt);
  }
}

// Android finds no font when a weight is set on a family that is already one weight.
const body: TextStyle = {
  fontFamily: fonts.body,
  fontWeight: 'normal',
  fontSize: 16,
  lineHeight: 25,
  color: colors.ink,
};
const strong: TextStyle = { ...body, fontFamily: fonts.strong };
const heading: TextStyle = {
  ...strong,
  fontSize: 18,
  marginTop: 12,
  marginVertical: 2,
  paddingBottom: 0,
  borderBottomWidth: 0,
};

const STYLES: MarkedStyles = {
  text: body,
  li: body,
  em: body,
  strong,
  link: { ...strong, color: colors.note, fontStyle: 'normal', textDecorationLine: 'underline' },
  h1: heading,
  h2: heading,
  h3: heading,
  h4: strong,
  h5: strong,
  h6: strong,
};

export function Markdown({ children }: { children: string }): ReactNode {
  const { openPage } = useDevice().handoff;
  const renderer = useMemo(() => new CarefulRenderer(openPage), [openPage]);
  const markdown = escapeLiteralStars(children);
  return <View>{useMarkdown(markdown, { renderer, styles: STYLES, colorScheme: 'light' })}</View>;
}
