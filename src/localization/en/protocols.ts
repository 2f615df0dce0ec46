export const protocols = {
  verified: 'Verified',
  updated: 'Updated',
  shortVersionDate: 'v{{version}} · {{date}}',
  versionDate: 'Version {{version}} · {{date}}',
  verifiedBy: 'Verified by {{verifier}}',
  formerAdmin: 'a former admin',
  originalPages: 'Original pages',
  markdown: {
    image: '[Picture not shown]',
    swipeTable: 'Swipe the table for more',
  },
  list: {
    search: 'Search protocols',
    placeholder: 'Protocol, drug or symptom',
    all: 'All',
    favorites: 'Favorites',
    recent: 'Recent',
    count_one: '{{count}} protocol · {{sync}}',
    count_other: '{{count}} protocols · {{sync}}',
    indexing: 'Still searching protocol text…',
    noResults: {
      title: 'No protocol matches',
      message: 'Try fewer words, a drug name or an abbreviation like “sz”.',
    },
    noAgency: {
      title: 'Protocols unavailable',
      message:
        'Choose your agency to carry its protocols, with or without signal.',
    },
    empty: {
      title: 'No protocols yet',
      message: 'They appear here as soon as your agency’s admin verifies them.',
    },
    add: 'Add protocols',
  },
  detail: {
    title: 'Protocol',
    addFavorite: 'Add to favorites',
    removeFavorite: 'Remove from favorites',
    ask: 'Ask about this',
    sections: 'Sections',
    jump: 'Jump to section',
    doses: 'Calculated doses',
    justUpdated: 'Just updated to version {{version}}',
    sectionMissing: {
      title: 'That section has changed',
      message: 'This is the current version, from the top.',
    },
    missing: {
      title: 'Not on this phone',
      message: 'This protocol was retired, or hasn’t synced yet.',
      browse: 'Browse protocols',
    },
  },
  admin: {
    title: 'Agency protocols',
    search: 'Search titles',
    status: {
      draft: 'Draft',
      edited: 'Draft edit',
      verified: 'Verified',
      retired: 'Retired',
    },
    filters: {
      draft: 'Drafts {{total}}',
      verified: 'Verified {{total}}',
      retired: 'Retired {{total}}',
    },
    create: 'New protocol',
    import: 'Import a PDF manual',
    empty: {
      title: 'No protocols yet',
      message: 'Import your agency’s manual, or write the first protocol.',
    },
    noMatches: {
      draft: 'No drafts',
      verified: 'No verified protocols',
      retired: 'No retired protocols',
      search: 'Nothing with this status matches your search.',
      status: 'Protocols with this status will be listed here.',
    },
    deleted: {
      title: 'This draft is gone',
      message: 'It was discarded, or merged into another draft.',
    },
  },
  review: {
    state: {
      draft: 'Providers can’t see this until you verify it.',
      edited: 'Providers keep version {{version}} until you verify this edit.',
      retired: 'Providers can’t see this protocol.',
    },
    view: 'View',
    changes: 'Changes',
    preview: 'Preview',
    verify: 'Verify',
    restore: 'Restore',
    more: 'More actions',
    history: 'Version history',
    retire: 'Retire protocol',
    discard: 'Discard draft',
    confirm: {
      verify: {
        title: 'Verify version {{version}}?',
        message:
          '“{{title}}” goes to every provider’s phone, with you as its verifier.',
        label: 'Verify',
      },
      retire: {
        title: 'Retire this protocol?',
        message:
          '“{{title}}” leaves every provider’s phone. You can restore it later.',
        label: 'Retire',
      },
      discard: {
        title: 'Discard this draft?',
        message: 'The unverified text of “{{title}}” is deleted for good.',
        label: 'Discard',
      },
    },
    done: {
      verify: 'Protocol verified',
      retire: 'Protocol retired',
      discard: 'Draft discarded',
    },
    stale: {
      title: 'Someone else changed this protocol',
      message: 'Nothing was done. Check the latest text and try again.',
    },
  },
  diff: {
    added: 'Added: {{text}}',
    removed: 'Removed: {{text}}',
    collapsed_one: '{{count}} unchanged line',
    collapsed_other: '{{count}} unchanged lines',
    none: 'The wording is the same.',
    title: 'Title: {{title}}',
    category: 'Category: {{category}}',
    pages: 'Original pages: {{pageNumbers}}',
  },
  editor: {
    editTitle: 'Edit protocol',
    write: 'Write',
    title: 'Title',
    category: 'Category',
    body: 'Protocol text',
    bodyHint:
      'Start a section with ## and a step with 1. or a. Put **two stars** around bold text.',
    tooLong: 'Too long. The limit is {{max, number}} characters.',
    emptyPreview: {
      title: 'Nothing to preview',
      message: 'Write the protocol text to see it as providers will.',
    },
    save: 'Save draft',
    saved: 'Draft saved',
    conflict: {
      title: 'Edited by someone else',
      message: 'Your text is still here. Saving it replaces theirs like this:',
      overwrite: 'Save my text',
    },
    deleted: {
      title: 'Someone discarded this draft',
      message: 'Your text is still here. Save it as a new draft?',
      confirmLabel: 'Save as new',
    },
  },
} as const;
