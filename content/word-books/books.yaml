# The built-in word books, in shelf order. docs/word-books.md describes `words`.

- id: everyday-english
  name: Everyday English
  nameTranslations: { zh: 日常英语 }
  description:
    en: The 3,000 words you meet most often, each with a plain definition and an example.
    zh: 最常用的 3000 个单词，每个都配有简明释义和例句。
  lang: en
  group: everyday
  coverLabel: CORE
  coverColor: indigo
  words: { commonestCount: 3000 }

- id: cet-4
  name: CET-4
  nameTranslations: { zh: 大学英语四级 }
  description:
    en: Vocabulary for the College English Test, Band 4.
    zh: 大学英语四级考试词汇。
  lang: en
  group: university
  coverLabel: CET-4
  coverColor: teal
  words: { tags: [cet4] }

- id: ielts
  name: IELTS
  nameTranslations: { zh: 雅思 }
  description:
    en: Academic and everyday vocabulary for IELTS.
    zh: 雅思考试的学术与生活词汇。
  lang: en
  group: abroad
  coverLabel: IELTS
  coverColor: rose
  words: { tags: [ielts] }

- id: toefl
  name: TOEFL
  nameTranslations: { zh: 托福 }
  description:
    en: The words of lectures and readings in TOEFL.
    zh: 托福考试的讲座与阅读词汇。
  lang: en
  group: abroad
  coverLabel: TOEFL
  coverColor: blue
  words: { tags: [toefl] }

- id: gre
  name: GRE
  nameTranslations: {}
  description:
    en: Advanced vocabulary for the verbal section of the GRE.
    zh: GRE 语文部分的高阶词汇。
  lang: en
  group: abroad
  coverLabel: GRE
  coverColor: plum
  words: { tags: [gre] }

- id: cet-6
  name: CET-6
  nameTranslations: { zh: 大学英语六级 }
  description:
    en: Vocabulary for the College English Test, Band 6.
    zh: 大学英语六级考试词汇。
  lang: en
  group: university
  coverLabel: CET-6
  coverColor: amber
  words: { tags: [cet6] }

- id: graduate-entrance
  name: Graduate Entrance
  nameTranslations: { zh: 考研英语 }
  description:
    en: Vocabulary for the English paper of China's graduate entrance exam.
    zh: 全国硕士研究生招生考试英语词汇。
  lang: en
  group: university
  coverLabel: GRAD
  coverColor: indigo
  words: { tags: [ky] }

- id: tem-4
  name: TEM-4
  nameTranslations: { zh: 英语专业四级 }
  description:
    en: Words at the level of the Test for English Majors, Band 4.
    zh: 英语专业四级水平的词汇。
  lang: en
  group: university
  coverLabel: TEM-4
  coverColor: blue
  isUnofficial: true
  words: { tags: [cet4, cet6, ky], excludedTags: [zk] }

- id: tem-8
  name: TEM-8
  nameTranslations: { zh: 英语专业八级 }
  description:
    en: Advanced words for the Test for English Majors, Band 8, beyond those of TEM-4.
    zh: 英语专业八级水平的进阶词汇，不含专四词汇。
  lang: en
  group: university
  coverLabel: TEM-8
  coverColor: rose
  isUnofficial: true
  words: { tags: [toefl, ielts, gre], excludedTags: [zk, gk, cet4, cet6, ky], maxRank: 13000 }

- id: sat
  name: SAT
  nameTranslations: {}
  description:
    en: Words for reading and writing at the level of the SAT.
    zh: SAT 阅读与写作水平的词汇。
  lang: en
  group: abroad
  coverLabel: SAT
  coverColor: teal
  isUnofficial: true
  words: { tags: [toefl], requiredTags: [gre], excludedTags: [zk, gk, cet4] }

- id: gmat
  name: GMAT
  nameTranslations: {}
  description:
    en: The words of business, argument and mathematics that the GMAT relies on.
    zh: GMAT 常见的商业、逻辑与数学词汇。
  lang: en
  group: career
  coverLabel: GMAT
  coverColor: indigo
  isUnofficial: true
  words: { file: english/gmat.txt }

- id: toeic
  name: TOEIC
  nameTranslations: { zh: 托业 }
  description:
    en: English for offices, meetings and business travel.
    zh: 办公、会议与商务出行的英语词汇。
  lang: en
  group: career
  coverLabel: TOEIC
  coverColor: amber
  isUnofficial: true
  words: { file: english/toeic.txt }

- id: middle-school
  name: Middle School
  nameTranslations: { zh: 中考英语 }
  description:
    en: Vocabulary for China's senior high school entrance exam.
    zh: 初中英语与中考词汇。
  lang: en
  group: school
  coverLabel: JUNIOR
  coverColor: teal
  words: { tags: [zk] }

- id: high-school
  name: High School
  nameTranslations: { zh: 高考英语 }
  description:
    en: Vocabulary for China's college entrance exam.
    zh: 高中英语与高考词汇。
  lang: en
  group: school
  coverLabel: SENIOR
  coverColor: plum
  words: { tags: [gk] }

- id: japanese-n5
  name: Japanese N5
  nameTranslations: { zh: 日语 N5 }
  description:
    en: Your first Japanese words, at the level of JLPT N5.
    zh: 日语入门词汇，相当于 JLPT N5 水平。
  lang: ja
  group: levels
  coverLabel: N5
  coverColor: plum
  isUnofficial: true
  words: { file: japanese/n5.tsv }

- id: japanese-n4
  name: Japanese N4
  nameTranslations: { zh: 日语 N4 }
  description:
    en: Words for everyday conversation, at the level of JLPT N4.
    zh: 日常会话词汇，相当于 JLPT N4 水平。
  lang: ja
  group: levels
  coverLabel: N4
  coverColor: rose
  isUnofficial: true
  words: { file: japanese/n4.tsv }

- id: hsk-1
  name: HSK 1
  nameTranslations: {}
  description:
    en: Your first Mandarin words, for greetings, numbers and daily life.
    zh: 汉语入门词汇：问候、数字与日常生活。
  lang: zh
  group: levels
  coverLabel: HSK 1
  coverColor: teal
  isUnofficial: true
  words: { file: mandarin/hsk-1.tsv }

- id: hsk-2
  name: HSK 2
  nameTranslations: {}
  description:
    en: Words for simple conversations about familiar things.
    zh: 谈论熟悉话题所需的基础词汇。
  lang: zh
  group: levels
  coverLabel: HSK 2
  coverColor: amber
  isUnofficial: true
  words: { file: mandarin/hsk-2.tsv }

- id: hsk-3
  name: HSK 3
  nameTranslations: {}
  description:
    en: Words for getting by at school, at work and on the road.
    zh: 学习、工作与出行中的常用词汇。
  lang: zh
  group: levels
  coverLabel: HSK 3
  coverColor: rose
  isUnofficial: true
  words: { file: mandarin/hsk-3.tsv }
