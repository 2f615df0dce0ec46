export const manuals = {
  title: 'PDF manuals',
  importTitle: 'Manual import',
  choose: 'Choose a PDF',
  limits: 'Up to 100 MB and 1,000 pages',
  empty: {
    title: 'Start from your manual',
    message:
      'Jumpbag splits it into one draft for each protocol. You check each against its original pages before any provider sees it.',
  },
  uploading: 'Uploading, {{percent}}%',
  reading: 'Reading page {{page}} of {{total}}',
  splitting: 'Splitting into protocols',
  waiting: 'Waiting to start',
  keepsRunning: 'You can leave this screen. The import keeps going.',
  failed: 'Import failed',
  problems: {
    too_large:
      'This file is over 100 MB. Save a smaller copy, or divide it into parts.',
    too_many_pages: 'This PDF has more than 1,000 pages. Divide it into parts.',
    not_pdf: 'This file isn’t a PDF. Export the manual as a PDF and try again.',
    pdf_encrypted:
      'This PDF is locked with a password. Save a copy without one and try again.',
    pdf_corrupt: 'This PDF is damaged. Download or export it again.',
    processing_failed:
      'The server couldn’t finish reading this PDF. Import it again, or try a fresh export.',
  },
  pageCount_one: '{{count}} page',
  pageCount_other: '{{count}} pages',
  pageRange: 'Pages {{first}}–{{last}}',
  page: 'Page {{page}}',
  toReview: '{{count}} to review',
  allReviewed: 'Reviewed',
  verifiedCount: '{{verified}} of {{total}} verified',
  filters: {
    draft: 'To review {{total}}',
    flagged: 'Flagged {{total}}',
    verified: 'Verified {{total}}',
  },
  noMatches: {
    draft: {
      title: 'Nothing left to review',
      message: 'Every draft of this manual is verified or discarded.',
    },
    flagged: {
      title: 'No flagged drafts',
      message:
        'Drafts with a flowchart, a picture or unreadable text show here.',
    },
    verified: {
      title: 'Nothing verified yet',
      message: 'Open a draft, check it against its pages and verify it.',
    },
  },
  flags: {
    noText: {
      label: 'No text',
      advice: 'This page is blank or scanned. Type in what providers need.',
    },
    undecodable: {
      label: 'Unreadable characters',
      advice: 'Check every number and sign against the page.',
    },
    flowchart: {
      label: 'Flowchart',
      advice: 'Check that each step sits under the right branch.',
    },
    picture: {
      label: 'Picture',
      advice: 'Words inside the picture aren’t in the text.',
    },
    struckText: {
      label: 'Struck-out text',
      advice: 'Delete the text that no longer applies.',
    },
  },
  discardImport: {
    action: 'Discard import',
    title: 'Discard this import?',
    message:
      'Its unverified drafts are deleted for good. Verified protocols stay live.',
    label: 'Discard',
  },
  draft: {
    title: 'Draft',
    position: '{{index}} of {{total}} · {{category}}',
    enlarge: 'Enlarge page {{page}}',
    nextPage: 'Next page',
    edited: 'Edited since the import. This is the whole text.',
    noText: 'No text on this page.',
    open: 'Open protocol',
    stale: 'Someone else changed this draft. Go back and open it again.',
    rename: 'Change title or category',
    split: 'Split into two drafts',
    mergePrevious: 'Merge with the previous draft',
    mergeNext: 'Merge with the next draft',
  },
  merge: {
    title: 'Merge these drafts?',
    message: '“{{following}}” moves to the end of “{{title}}”, with its pages.',
    label: 'Merge',
    done: 'Drafts merged',
    tooLong: 'Together they are too long for one protocol.',
  },
  split: {
    hint: 'Choose where the second protocol starts.',
    here: 'Split here',
    before: 'Split before {{text}}',
    title: 'Title of the new draft',
    label: 'Split',
    done: 'Draft split in two',
    edited:
      'The text here was edited, so it can’t be split at this point. Choose another.',
  },
  viewer: {
    subtitle: 'Original page {{page}}',
    position: '{{index}} of {{total}}',
    previous: 'Previous page',
    next: 'Next page',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    missing: {
      title: 'This page isn’t on your phone yet',
      message: 'It downloads when you have signal. The text works offline.',
    },
  },
} as const;
