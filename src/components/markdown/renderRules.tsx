import { Fragment } from 'react';
import type {
  RenderFunction,
  RenderLinkFunction,
  RenderRules,
} from 'react-native-markdown-display';

import { Divider } from '../display/Divider';
import { Stack } from '../layout/Stack';
import { type BodyVariant, Heading, Passage } from './blocks';
import { ImageNotice, Span } from './spans';
import { Table, TableCell, TableRow } from './Table';

/** Replaced by a no-break space, so that a line never ends between a number and its unit. */
const UNIT_SPACE_PATTERN = /(\d) (?=(?:mg|mcg|g|kg|mL|mEq|J|mmHg|units)\b)/gi;

const renderLink: RenderLinkFunction = (
  node,
  children,
  _parents,
  _styles,
  onLinkPress,
) => (
  <Span
    key={node.key}
    kind="link"
    onPress={() => onLinkPress?.(node.attributes.href)}>
    {children}
  </Span>
);

const renderCell: RenderFunction = (node, children) => (
  <TableCell
    key={node.key}
    isHeader={node.type === 'th'}
    characterCount={Number(node.attributes.length)}>
    {children}
  </TableCell>
);

/** One rule for each token type of `clinicalMarkdown`. */
export function createRenderRules(variant: BodyVariant): RenderRules {
  const renderHeading: RenderFunction = (node, children) => (
    <Heading
      key={node.key}
      isMajor={
        variant === 'reading' && ['heading1', 'heading2'].includes(node.type)
      }>
      {children}
    </Heading>
  );
  return {
    body: (node, children) => (
      <Stack key={node.key} gap="sm">
        {children}
      </Stack>
    ),
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    heading4: renderHeading,
    heading5: renderHeading,
    heading6: renderHeading,
    passage: (node, children) => (
      <Passage
        key={node.key}
        variant={variant}
        marker={node.markup}
        indent={Number(node.attributes.indent)}>
        {children}
      </Passage>
    ),
    fence: (node) => (
      <Passage key={node.key} variant={variant} marker="" indent={0}>
        {node.content}
      </Passage>
    ),
    hr: (node) => <Divider key={node.key} />,
    table: (node, children) => <Table key={node.key}>{children}</Table>,
    tr: (node, children) => (
      <TableRow key={node.key} isFirst={node.index === 0}>
        {children}
      </TableRow>
    ),
    th: renderCell,
    td: renderCell,
    textgroup: (node, children) => (
      <Fragment key={node.key}>{children}</Fragment>
    ),
    inline: () => null,
    text: (node) => node.content.replace(UNIT_SPACE_PATTERN, '$1\u00a0'),
    softbreak: () => '\n',
    hardbreak: () => '\n',
    strong: (node, children) => (
      <Span key={node.key} kind="strong">
        {children}
      </Span>
    ),
    em: (node, children) => (
      <Span key={node.key} kind="emphasis">
        {children}
      </Span>
    ),
    code_inline: (node) => (
      <Span key={node.key} kind="code">
        {node.content}
      </Span>
    ),
    link: renderLink,
    blocklink: renderLink,
    image: (node, children) => (
      <ImageNotice key={node.key}>{children}</ImageNotice>
    ),
  };
}
