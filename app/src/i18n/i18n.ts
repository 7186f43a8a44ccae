import type { InterfaceLanguage, LocalizedText } from '@cuebird/domain/languages';
import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { NAMESPACES } from './namespaces';

interface LocalizedTree {
  [key: string]: LocalizedText | LocalizedTree;
}

interface StringTree {
  [key: string]: string | StringTree;
}

type Resources<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends LocalizedText ? string : Resources<Tree[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources<typeof NAMESPACES>;
  }
}

function isLocalizedText(node: LocalizedText | LocalizedTree): node is LocalizedText {
  return typeof node.en === 'string';
}

function selectLanguage(tree: LocalizedTree, language: InterfaceLanguage): StringTree {
  return mapValues(tree, (node) =>
    isLocalizedText(node) ? node[language] : selectLanguage(node, language),
  );
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so a plural needs `_one` and `_other` keys in Chinese too.
void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: selectLanguage(NAMESPACES, 'en'), zh: selectLanguage(NAMESPACES, 'zh') },
  interpolation: { escapeValue: false },
});
