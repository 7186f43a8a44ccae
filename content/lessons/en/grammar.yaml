# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: be
  badge: am
  level: A1
  title: { en: 'Am, is and are', zh: be 动词 }
  explanation:
    en: The verb “be” says who or what someone is, and how they feel. It changes with the subject. Add “not” after it for a negative, and put it first to ask a question.
    zh: be 动词用来说明身份、性质或状态，形式随主语变化。否定句在它后面加 not，疑问句把它提到句首。
  rule:
    en: I am · he, she, it is · you, we, they are
    zh: I 用 am；he、she、it 用 is；you、we、they 用 are
  examples:
    - { text: 'I [am] a student.', zh: 我是学生。 }
    - { text: 'She [is not] at home.', zh: 她不在家。 }
    - { text: '[Are] you ready?', zh: 你准备好了吗？ }
  questions:
    - { text: My parents ___ teachers., options: [are, is, am] }
    - { text: I ___ very hungry., options: [am, is, are] }
    - { text: ___ this your bag?, options: [Is, Are, Am] }
    - { text: We ___ late. It’s only eight., options: [aren’t, isn’t, don’t] }
    - { text: Where ___ my keys?, options: [are, is, do] }
  sentences:
    - { parts: [My, brother, is, not, here.], zh: 我哥哥不在这里。 }

- id: articles
  badge: a/an
  level: A1
  title: { en: 'A, an and the', zh: 冠词 a、an、the }
  explanation:
    en: Use “a” or “an” for one thing that is new to the listener, and “the” when you both know which one. The next sound, not the next letter, decides between “a” and “an”.
    zh: 第一次提到某个事物时用 a 或 an，双方都知道是哪一个时用 the。用 a 还是 an 取决于后面的读音，而不是字母。
  rule:
    en: a + consonant sound · an + vowel sound · the + something known
    zh: 辅音音素前用 a；元音音素前用 an；特指用 the
  examples:
    - { text: 'I have [a] cat.', zh: 我有一只猫。 }
    - { text: 'She is eating [an] apple.', zh: 她在吃苹果。 }
    - { text: '[The] cat is black.', zh: 那只猫是黑色的。 }
  questions:
    - { text: He is ___ engineer., options: [an, a, two] }
    - { text: We waited for ___ hour., options: [an, a, many] }
    - { text: Look at ___ moon!, options: [the, a, an] }
    - { text: She wears ___ uniform at work., options: [a, an, many] }
    - { text: I bought a book and a pen. ___ book was cheap., options: [The, An, Any] }
  sentences:
    - { parts: [There, is, an, egg, on the table.], zh: 桌上有一个鸡蛋。 }

- id: present-simple
  badge: -s
  level: A1
  title: { en: Present simple, zh: 一般现在时 }
  explanation:
    en: Use the present simple for habits and facts. Add -s after he, she and it. Questions and negatives use “do” or “does”, and the main verb then loses its -s.
    zh: 一般现在时表示习惯和事实。主语是第三人称单数时动词加 -s。疑问句和否定句借助 do 或 does，此时动词用原形。
  rule:
    en: he, she, it + verb-s · do or does + base verb
    zh: 第三人称单数动词加 -s；do、does 后用动词原形
  examples:
    - { text: 'I [walk] to work.', zh: 我走路上班。 }
    - { text: 'He [plays] tennis on Sundays.', zh: 他每周日打网球。 }
    - { text: '[Does] she [like] tea?', zh: 她喜欢茶吗？ }
  questions:
    - { text: My sister ___ in a bank., options: [works, work, working] }
    - { text: They ___ eat meat., options: [don’t, doesn’t, aren’t] }
    - { text: ___ he speak French?, options: [Does, Do, Is] }
    - { text: She doesn’t ___ a car., options: [have, has, having] }
    - { text: Tom ___ TV every evening., options: [watches, watch, watchs] }
  sentences:
    - { parts: [Where, does, your, friend, live?], zh: 你的朋友住在哪里？ }

- id: there-is
  badge: there
  level: A1
  title: { en: There is and there are, zh: There be 句型 }
  explanation:
    en: “There is” and “there are” say that something exists in a place. The noun that follows decides which to use. Use “some” in statements, and “any” in most questions and negatives.
    zh: There is / There are 表示“某处有某物”，用哪一个取决于后面的名词。肯定句用 some，疑问句和否定句一般用 any。
  rule:
    en: there is + singular or uncountable · there are + plural
    zh: 单数或不可数名词用 there is；复数用 there are
  examples:
    - { text: '[There is] a bank near here.', zh: 这附近有一家银行。 }
    - { text: '[There are] two bedrooms.', zh: 有两间卧室。 }
    - { text: '[Is there] any milk?', zh: 有牛奶吗？ }
  questions:
    - { text: There ___ five people in my family., options: [are, is, have] }
    - { text: There ___ some water in the bottle., options: [is, are, has] }
    - { text: ___ there a bus to the airport?, options: [Is, Are, Does] }
    - { text: There ___ any eggs., options: [aren’t, isn’t, don’t] }
    - { text: How many chairs ___ there?, options: [are, is, do] }
  sentences:
    - { parts: [There, is, a, park, near my house.], zh: 我家附近有一个公园。 }

- id: present-continuous
  badge: -ing
  level: A1
  title: { en: Present continuous, zh: 现在进行时 }
  explanation:
    en: Use the present continuous for something happening now or around now. Verbs for states, such as “know” and “want”, stay in the present simple.
    zh: 现在进行时表示此刻或现阶段正在进行的动作。know、want 等状态动词通常不用进行时。
  rule:
    en: am, is or are + verb-ing for now · present simple for states
    zh: 正在进行用 am / is / are + 动词-ing；状态用一般现在时
  examples:
    - { text: 'I [am cooking] dinner.', zh: 我正在做晚饭。 }
    - { text: 'It [isn’t raining] now.', zh: 现在没有下雨。 }
    - { text: 'What [are] you [doing]?', zh: 你在做什么？ }
  questions:
    - { text: Quiet! The baby ___., options: [is sleeping, sleep, are sleeping] }
    - { text: They are ___ for the bus., options: [waiting, wait, waits] }
    - { text: ___ you listening to me?, options: [Are, Do, Is] }
    - { text: I ___ the answer., options: [know, am knowing, knowing] }
    - { text: Look! He is ___ in the sea., options: [swimming, swiming, swims] }
  sentences:
    - { parts: [Why, is, the, dog, barking?], zh: 狗为什么在叫？ }

- id: past-simple
  badge: -ed
  level: A2
  title: { en: Past simple, zh: 一般过去时 }
  explanation:
    en: Use the past simple for finished actions. Regular verbs add -ed, and many common verbs are irregular. After “did” or “didn’t”, use the base verb.
    zh: 一般过去时表示已经结束的动作。规则动词加 -ed，许多常用动词是不规则的。did 或 didn’t 后面用动词原形。
  rule:
    en: verb-ed or irregular past · did + base verb
    zh: 动词用过去式；did 后用动词原形
  examples:
    - { text: 'We [visited] Rome last year.', zh: 我们去年去了罗马。 }
    - { text: 'She [bought] a new phone.', zh: 她买了一部新手机。 }
    - { text: '[Did] you [see] him?', zh: 你见到他了吗？ }
  questions:
    - { text: I ___ a great film yesterday., options: [saw, see, seen] }
    - { text: He didn’t ___ to the party., options: [come, came, comes] }
    - { text: When ___ you arrive last night?, options: [did, do, were] }
    - { text: They ___ tired after the trip., options: [were, was, did] }
    - { text: She ___ hard for last week’s test., options: [studied, studyed, studies] }
  sentences:
    - { parts: [What, did, you, eat, for breakfast?], zh: 你早餐吃了什么？ }

- id: comparisons
  badge: -er
  level: A2
  title: { en: Comparing things, zh: 比较级和最高级 }
  explanation:
    en: Short adjectives add -er to compare two things and -est for the top of a group. Longer ones use “more” and “the most”. Good, better, best and bad, worse, worst are irregular.
    zh: 短形容词加 -er 构成比较级，加 -est 构成最高级；较长的形容词用 more 和 the most。good 和 bad 的变化不规则。
  rule:
    en: -er or more … than · the -est or the most … · as … as
    zh: 比较级 + than；the + 最高级；as + 原级 + as
  examples:
    - { text: 'Trains are [faster than] buses.', zh: 火车比公交车快。 }
    - { text: 'This is [the most beautiful] beach.', zh: 这是最美的海滩。 }
    - { text: 'He is [as tall as] his father.', zh: 他和他爸爸一样高。 }
  questions:
    - { text: Today is ___ than yesterday., options: [hotter, more hot, hottest] }
    - { text: It’s the ___ pizza in town., options: [best, better, goodest] }
    - { text: This book is ___ interesting than the film., options: [more, most, much] }
    - { text: My room isn’t as ___ as yours., options: [big, bigger, biggest] }
    - { text: She is two years older ___ me., options: [than, that, as] }
  sentences:
    - { parts: [This, is, the, cheapest, ticket.], zh: 这是最便宜的票。 }

- id: quantities
  badge: much
  level: A2
  title: { en: 'Much, many and a few', zh: 数量的表达 }
  explanation:
    en: Things that you can count take “many” and “a few”. Things that you can’t, such as water, money and advice, take “much” and “a little”. “A lot of” works with both.
    zh: 可数名词用 many 和 a few；water、money、advice 等不可数名词用 much 和 a little。a lot of 两者都能用。
  rule:
    en: many, a few + plural · much, a little + uncountable
    zh: many、a few 接可数名词复数；much、a little 接不可数名词
  examples:
    - { text: 'How [many] tickets do you need?', zh: 你需要几张票？ }
    - { text: 'I don’t have [much] time.', zh: 我没有多少时间。 }
    - { text: 'Add [a little] sugar.', zh: 加一点糖。 }
  questions:
    - { text: How ___ money do you have?, options: [much, many, few] }
    - { text: I have a ___ questions., options: [few, little, much] }
    - { text: There are too ___ cars in the city., options: [many, much, lot] }
    - { text: Can you give me some ___?, options: [advice, advices, an advice] }
    - { text: She speaks a ___ Spanish., options: [little, few, many] }
  sentences:
    - { parts: [How, many, people, are, coming?], zh: 有多少人要来？ }

- id: future
  badge: will
  level: A2
  title: { en: Will and going to, zh: 将来时 }
  explanation:
    en: Use “going to” for plans that you have already made and for things you can see coming. Use “will” for quick decisions, promises and opinions about the future.
    zh: 事先的计划或有迹象表明要发生的事用 be going to；临时的决定、承诺和对未来的看法用 will。
  rule:
    en: will + base verb · am, is or are going to + base verb
    zh: will + 动词原形；be going to + 动词原形
  examples:
    - { text: 'We [are going to] move in May.', zh: 我们打算五月搬家。 }
    - { text: 'I [will] call you tonight.', zh: 我今晚会给你打电话。 }
    - { text: 'It [won’t] take long.', zh: 不会花很长时间。 }
  questions:
    - { text: That bag looks heavy. I ___ help you., options: [will, going to, am] }
    - { text: Look at those clouds! It’s ___ rain., options: [going to, will, go to] }
    - { text: She will ___ twenty next week., options: [be, is, to be] }
    - { text: I promise I ___ tell anyone., options: [won’t, not will, am not] }
    - { text: ___ you going to buy it?, options: [Are, Will, Do] }
  sentences:
    - { parts: [What, are, you, going to, do?], zh: 你打算做什么？ }

- id: modals
  badge: can
  level: A2
  title: { en: 'Can, should and must', zh: 情态动词 }
  explanation:
    en: “Can” is for ability, “should” for advice and “must” for rules. They never take -s or “to”. “Mustn’t” forbids something, while “don’t have to” means that it isn’t necessary.
    zh: can 表示能力，should 表示建议，must 表示必须。它们不加 -s，后面也不接 to。mustn’t 表示禁止，don’t have to 表示不必。
  rule:
    en: modal + base verb · mustn’t = forbidden · don’t have to = optional
    zh: 情态动词 + 动词原形；mustn’t 是“禁止”，don’t have to 是“不必”
  examples:
    - { text: 'She [can] swim very well.', zh: 她游泳游得很好。 }
    - { text: 'You [should] see a doctor.', zh: 你应该去看医生。 }
    - { text: 'We [don’t have to] pay.', zh: 我们不必付钱。 }
  questions:
    - { text: He can ___ three languages., options: [speak, speaks, to speak] }
    - { text: You look tired. You ___ go to bed., options: [should, should to, ought] }
    - text: You ___ smoke here. It’s against the law.
      options: [mustn’t, don’t have to, needn’t]
    - { text: 'It’s free, so you ___ buy a ticket.', options: [don’t have to, must, have to] }
    - { text: She ___ to work on Saturdays., options: [has, must, should] }
  sentences:
    - { parts: [Can, I, open, the, window?], zh: 我可以开窗吗？ }

- id: present-perfect
  badge: have
  level: B1
  title: { en: Present perfect, zh: 现在完成时 }
  explanation:
    en: 'The present perfect links the past to now: experiences, recent news and things that are still true. With a finished time such as “yesterday”, use the past simple instead.'
    zh: 现在完成时把过去和现在联系起来，表示经历、刚发生的事或持续到现在的状态。句中有 yesterday 等过去的时间时，要用一般过去时。
  rule:
    en: have or has + past participle · for + period · since + starting point
    zh: have / has + 过去分词；for 接时间段，since 接起点
  examples:
    - { text: 'I [have lost] my keys.', zh: 我把钥匙弄丢了。 }
    - { text: '[Have] you ever [been] to Japan?', zh: 你去过日本吗？ }
    - { text: 'She [has worked] here for ten years.', zh: 她在这里工作十年了。 }
  questions:
    - { text: We have known each other ___ 2015., options: [since, for, from] }
    - { text: He has never ___ sushi., options: [eaten, ate, eat] }
    - { text: I ___ her two days ago., options: [met, have met, has met] }
    - { text: ___ the film started yet?, options: [Has, Have, Is] }
    - { text: They have lived here ___ six months., options: [for, since, during] }
  sentences:
    - { parts: [How long, have, you, known, him?], zh: 你认识他多久了？ }

- id: past-continuous
  badge: was
  level: B1
  title: { en: Past continuous, zh: 过去进行时 }
  explanation:
    en: The past continuous describes what was in progress at a moment in the past. A shorter action that interrupts it goes in the past simple.
    zh: 过去进行时表示过去某一时刻正在进行的动作。打断它的短暂动作用一般过去时。
  rule:
    en: was or were + verb-ing for the background · past simple for the event
    zh: 背景动作用 was / were + 动词-ing；突发动作用一般过去时
  examples:
    - { text: 'I [was reading] when you called.', zh: 你打电话时我正在看书。 }
    - { text: 'They [were waiting] outside.', zh: 他们当时在外面等着。 }
    - { text: 'What [were] you [doing] at nine?', zh: 九点时你在做什么？ }
  questions:
    - text: She ___ dinner when the lights went out.
      options: [was cooking, is cooking, has cooked]
    - text: While we were walking, it suddenly ___ to rain.
      options: [began, begins, has begun]
    - { text: The children ___ playing at six o’clock., options: [were, was, did] }
    - { text: He fell while he was ___ for the bus., options: [running, ran, run] }
    - { text: ___ it snowing when you left?, options: [Was, Did, Were] }
  sentences:
    - { parts: [Who, were, you, talking, to?], zh: 你刚才在跟谁说话？ }

- id: conditionals
  badge: if
  level: B1
  title: { en: First and second conditionals, zh: 真实与虚拟条件句 }
  explanation:
    en: For a real possibility, use the present after “if” and “will” in the result. For an imagined situation, use the past after “if” and “would” in the result.
    zh: 可能发生的情况：if 从句用一般现在时，主句用 will。假想的情况：if 从句用过去式，主句用 would。
  rule:
    en: if + present, will · if + past, would
    zh: if + 现在时，主句 will；if + 过去式，主句 would
  examples:
    - { text: 'If it [rains], we [will stay] home.', zh: 如果下雨，我们就待在家里。 }
    - { text: 'If I [had] a car, I [would drive].', zh: 要是我有车，我就开车去。 }
    - { text: 'If I [were] you, I [would wait].', zh: 如果我是你，我会等一等。 }
  questions:
    - { text: 'If you ___ now, you’ll catch the bus.', options: [leave, will leave, left] }
    - { text: 'If I won the lottery, I ___ travel the world.', options: [would, will, am] }
    - { text: I’ll tell her if I ___ her., options: [see, saw, will see] }
    - text: What would you do if you ___ your job?
      options: [lost, will lose, have lost]
    - { text: We’ll be late ___ we hurry., options: [unless, if not, without] }
  sentences:
    - { parts: [What, would, you, do, if it happened?], zh: 如果发生这种事，你会怎么办？ }

- id: passive
  badge: by
  level: B1
  title: { en: The passive, zh: 被动语态 }
  explanation:
    en: Use the passive when the action matters more than who does it. The verb “be” shows the tense. Add “by” only if the doer is worth naming.
    zh: 当动作比动作的执行者更重要时，用被动语态。时态由 be 动词体现，需要说明执行者时用 by。
  rule:
    en: be + past participle (+ by …)
    zh: be + 过去分词（+ by …）
  examples:
    - { text: 'English [is spoken] here.', zh: 这里说英语。 }
    - { text: 'My bike [was stolen].', zh: 我的自行车被偷了。 }
    - { text: 'The results [will be sent] tomorrow.', zh: 结果将于明天发出。 }
  questions:
    - { text: These phones ___ in Korea., options: [are made, make, are making] }
    - { text: The novel was ___ in 1925., options: [written, wrote, writing] }
    - { text: The window was broken ___ a neighbour., options: [by, from, of] }
    - { text: The work must ___ finished today., options: [be, is, been] }
    - { text: The road is ___ repaired at the moment., options: [being, been, be] }
  sentences:
    - { parts: [The, meeting, has, been, cancelled.], zh: 会议已被取消。 }

- id: relative-clauses
  badge: who
  level: B1
  title: { en: Relative clauses, zh: 定语从句 }
  explanation:
    en: A relative clause says which person or thing you mean. The relative word replaces the noun, so don’t repeat it with “he” or “it”.
    zh: 定语从句用来说明所指的是哪个人或哪个事物。关系词已经代替了名词，从句中不要再用 he 或 it 重复。
  rule:
    en: 'who: people · which: things · where: places · whose: owners'
    zh: who 指人；which 指物；where 指地点；whose 表示所属
  examples:
    - { text: 'That’s the man [who] helped me.', zh: 那就是帮过我的人。 }
    - { text: 'This is the town [where] I grew up.', zh: 这就是我长大的小镇。 }
    - { text: 'I like the song [that] you played.', zh: 我喜欢你放的那首歌。 }
  questions:
    - { text: A vet is someone ___ treats animals., options: [who, which, whose] }
    - { text: Is this the bus ___ goes to the zoo?, options: [which, who, where] }
    - { text: That’s the café ___ we first met., options: [where, which, who] }
    - { text: I have a friend ___ mother is a pilot., options: [whose, who, who’s] }
    - { text: The cake that you ___ was delicious., options: [made, made it, it made] }
  sentences:
    - parts: [Do you know, the woman, who, lives, next door?]
      zh: 你认识住在隔壁的那位女士吗？

- id: reported-speech
  badge: said
  level: B2
  title: { en: Reported speech, zh: 间接引语 }
  explanation:
    en: When you report what someone said, the tense usually moves one step back. Reported questions use statement word order, with “if” for yes-or-no questions.
    zh: 转述别人的话时，时态通常要向过去推一步。转述问句要用陈述语序，一般疑问句用 if 引导。
  rule:
    en: move the tense back · use statement order · tell + person (+ to …)
    zh: 时态后移；用陈述语序；tell 后面要接人（+ to do）
  examples:
    - { text: 'She said she [was] tired.', zh: 她说她累了。 }
    - { text: 'He asked [if I had seen] it.', zh: 他问我是否看过。 }
    - { text: 'They told us [to wait].', zh: 他们让我们等着。 }
  questions:
    - { text: He ___ me that he was leaving., options: [told, said, spoke] }
    - { text: She asked where ___., options: [I lived, did I live, do I live] }
    - text: They said they ___ come the next day, but they never did.
      options: [would, will, shall]
    - { text: He asked ___ I wanted a drink., options: [whether, that, what] }
    - { text: The doctor told me ___ worry., options: [not to, don’t, to don’t] }
  sentences:
    - { parts: [She asked, me, what, the time, was.], zh: 她问我几点了。 }

- id: verb-patterns
  badge: to
  level: B2
  title: { en: Gerunds and infinitives, zh: 动名词与不定式 }
  explanation:
    en: Some verbs take -ing (enjoy, avoid, suggest) and others take “to” (decide, hope, refuse). Prepositions always take -ing. With “stop” and “remember”, the choice changes the meaning.
    zh: 有些动词后接动名词（enjoy、avoid、suggest），有些后接不定式（decide、hope、refuse）。介词后一律用动名词。stop 和 remember 接不同形式时意思不同。
  rule:
    en: enjoy, avoid, prepositions + -ing · decide, refuse, remember (a task) + to
    zh: enjoy、avoid 和介词后接 -ing；decide、refuse、remember（要做的事）后接 to do
  examples:
    - { text: 'I enjoy [cooking].', zh: 我喜欢做饭。 }
    - { text: 'We decided [to leave] early.', zh: 我们决定早点走。 }
    - { text: 'Remember [to lock] the door.', zh: 记得锁门。 }
  questions:
    - { text: Try to avoid ___ in the rush hour., options: [driving, to drive, drive] }
    - { text: He refused ___ the question., options: [to answer, answering, answer] }
    - { text: I look forward to ___ you., options: [meeting, meet, met] }
    - text: Please remember ___ some milk on your way home.
      options: [to buy, buying, buy]
    - { text: She left without ___ goodbye., options: [saying, to say, said] }
  sentences:
    - { parts: [Would, you, mind, closing, the door?], zh: 你介意把门关上吗？ }

- id: past-regrets
  badge: wish
  level: B2
  title: { en: Third conditional and wishes, zh: 对过去的虚拟 }
  explanation:
    en: To imagine a different past, use the past perfect after “if” and “would have” in the result. “Wish” takes the past perfect for regrets and the past simple for the present.
    zh: 假设与过去事实相反的情况时，if 从句用过去完成时，主句用 would have done。wish 后用过去完成时表示对过去的遗憾，用过去式表示对现状的愿望。
  rule:
    en: if or wish + had done · would have done · wish + past for now
    zh: if / wish + had done；主句 would have done；对现在的愿望用 wish + 过去式
  examples:
    - { text: 'If I [had known], I [would have come].', zh: 早知道的话，我就来了。 }
    - { text: 'I wish I [had studied] harder.', zh: 真希望我当初更用功。 }
    - { text: 'You [should have told] me.', zh: 你本该告诉我的。 }
  questions:
    - text: If she ___ the map, she wouldn’t have got lost.
      options: [had taken, has taken, would take]
    - { text: We would have ___ if we had played better., options: [won, win, winning] }
    - text: I wish I ___ that yesterday.
      options: [hadn’t said, don’t say, haven’t said]
    - { text: I wish I ___ play the guitar., options: [could, can, will] }
    - { text: 'If you had asked, I ___ helped.', options: [would have, will have, had] }
  sentences:
    - { parts: [I wish, we, had, booked, a table.], zh: 真希望我们订了位子。 }

- id: deduction
  badge: must
  level: B2
  title: { en: Modals of deduction, zh: 表示推测的情态动词 }
  explanation:
    en: Use “must” when you are sure that something is true, “can’t” when you are sure that it isn’t, and “might” when it is possible. For the past, add “have” and a past participle.
    zh: 肯定的推测用 must，否定的推测用 can’t，不确定时用 might。推测过去的事，在后面加 have + 过去分词。
  rule:
    en: 'must: surely · might: perhaps · can’t: surely not · + have done for the past'
    zh: must 一定；might 也许；can’t 不可能；推测过去加 have done
  examples:
    - { text: 'You [must be] exhausted.', zh: 你一定累坏了。 }
    - { text: 'She [might have missed] the bus.', zh: 她可能没赶上公交车。 }
    - { text: 'That [can’t be] true.', zh: 那不可能是真的。 }
  questions:
    - text: He’s just had lunch. He ___ be hungry already!
      options: [can’t, needn’t, doesn’t]
    - { text: The streets are wet. It ___ have rained., options: [must, can, ought] }
    - text: I’m not sure where Ann is. She ___ be at the gym.
      options: [might, can’t, has]
    - { text: They must have ___ the address., options: [forgotten, forgot, forget] }
    - { text: She can’t ___ left. Her coat is still here., options: [have, has, be] }
  sentences:
    - { parts: [Someone, must, have, taken, my umbrella.], zh: 一定是有人拿了我的伞。 }
