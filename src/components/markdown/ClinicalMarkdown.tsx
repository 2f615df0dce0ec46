import { memo } from 'react';
import Markdown from 'react-native-markdown-display';

import { clinicalMarkdown } from '../../domain/markdown/clinicalMarkdown';
import { createRenderRules } from './renderRules';

const RULES_BY_VARIANT = {
  reading: createRenderRules('reading'),
  body: createRenderRules('body'),
};

interface Props {
  markdown: string;
  /** Receives only https and tel URLs. Keep it stable: a new function parses the text again. */
  onOpenLink: (url: string) => void;
  /** `body` is the smaller size, for quotes. */
  variant?: keyof typeof RULES_BY_VARIANT;
}

/** Renders protocol text so that every number, sign and step reads as written. */
export const ClinicalMarkdown = memo(function ClinicalMarkdown({
  markdown,
  onOpenLink,
  variant = 'reading',
}: Props) {
  return (
    <Markdown
      markdownit={clinicalMarkdown}
      rules={RULES_BY_VARIANT[variant]}
      onLinkPress={(url) => {
        onOpenLink(url);
        return false;
      }}>
      {markdown}
    </Markdown>
  );
});
