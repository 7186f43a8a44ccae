# Model-written. The first option of each item is the correct one; the server shuffles them.
# After changing a script, run `npm run level-test:render`.
- id: listening-a1-1
  level: A1
  script: [[lin, 'Hello. My name is Kate. I am a teacher, and my husband is a cook.']]
  question: What is Kate’s job?
  options: [Teacher, Cook, Doctor, Driver]
  explanation: { en: She says “I am a teacher”., zh: 她说“I am a teacher”。 }
- id: listening-a1-2
  level: A1
  script: [[sam, 'What would you like to drink?'], [lin, 'A glass of orange juice, please.']]
  question: What does the woman want?
  options: [Juice, Tea, Water, Milk]
  explanation:
    { en: She asks for “a glass of orange juice”., zh: 她要了“a glass of orange juice”。 }
- id: listening-a1-3
  level: A1
  script: [[lin, 'Where is my phone?'], [sam, 'It is in the kitchen, on the table.']]
  question: Where is the phone?
  options: [In the kitchen, In the car, In the bedroom, In a bag]
  explanation: { en: He says “in the kitchen”., zh: 他说“in the kitchen”。 }
- id: listening-a2-1
  level: A2
  script:
    [
      [sam, 'Shall we meet at six?'],
      [lin, 'I finish work at six. Can we meet an hour later?'],
      [sam, 'Of course.'],
    ]
  question: When will they meet?
  options: [At seven, At six, At five, At eight]
  explanation: { en: An hour later than six is seven., zh: 比六点晚一小时，即七点。 }
- id: listening-a2-2
  level: A2
  script:
    [
      [
        lin,
        'It will be sunny this morning, but take an umbrella, because rain will arrive after lunch.',
      ],
    ]
  question: What will the afternoon be like?
  options: [Wet, Sunny, Snowy, Foggy]
  explanation: { en: Rain “will arrive after lunch”., zh: 午饭后会下雨。 }
- id: listening-a2-3
  level: A2
  script:
    [
      [lin, 'How is the jacket?'],
      [sam, 'I like it, and the price is good. But do you have a bigger one?'],
    ]
  question: What is wrong with the jacket?
  options: [It is too small, It is too big, It is too expensive, It is too dark]
  explanation: { en: He asks for “a bigger one”., zh: 他想要“a bigger one”（大一号的）。 }
- id: listening-b1-1
  level: B1
  script:
    [
      [
        lin,
        'The ten fifteen train to the airport has been cancelled. Passengers should take the bus from outside the station. Your tickets are still valid.',
      ],
    ]
  question: What should passengers do?
  options: [Travel by bus, Buy new tickets, Wait for the next train, Change platforms]
  explanation:
    { en: They “should take the bus” with the same tickets., zh: 乘客应改乘巴士，车票仍然有效。 }
- id: listening-b1-2
  level: B1
  script:
    [
      [sam, 'How was the hotel?'],
      [
        lin,
        'The staff were lovely and the food was fine, but with all that traffic I hardly slept.',
      ],
    ]
  question: What was the problem with the hotel?
  options: [The noise, The food, The service, The price]
  explanation: { en: The traffic kept her awake., zh: 车流声吵得她几乎没睡。 }
- id: listening-b1-3
  level: B1
  script:
    [
      [
        sam,
        'Hi, it’s Mark. I was going to drive you to the meeting, but my car won’t start. Could you pick me up instead?',
      ],
    ]
  question: Why is Mark calling?
  options: [To ask for a ride, To cancel a meeting, To offer a ride, To borrow a car]
  explanation:
    {
      en: He asks “Could you pick me up instead?”,
      zh: 他问“Could you pick me up instead?”（能改由你来接我吗）。,
    }
- id: listening-b2-1
  level: B2
  script:
    [
      [sam, 'Are you taking the job?'],
      [
        lin,
        'The salary is tempting, and I would have jumped at it five years ago. But I can’t face moving the children again.',
      ],
    ]
  question: What will the woman probably do?
  options: [Turn the job down, Ask for more money, Move with her family, Start in five years]
  explanation:
    {
      en: '“Would have jumped at it” refers to the past; now she can’t face moving.',
      zh: would have jumped at it 说的是过去，现在她不愿再搬家。,
    }
- id: listening-b2-2
  level: B2
  script:
    [
      [
        lin,
        'We assumed that customers were put off by the price. As it turned out, most of them simply had no idea that the product existed.',
      ],
    ]
  question: Why were sales low?
  options:
    [
      Few people had heard of it,
      The price put customers off,
      The quality was poor,
      The launch was delayed,
    ]
  explanation:
    { en: Customers “had no idea that the product existed”., zh: 多数顾客根本不知道有这款产品。 }
- id: listening-b2-3
  level: B2
  script:
    [
      [lin, 'Did the course live up to your expectations?'],
      [
        sam,
        'It covered a lot of ground. I could have done with less theory and more practice, though.',
      ],
    ]
  question: What does the man think of the course?
  options:
    [
      It wasn’t practical enough,
      It covered too few topics,
      It needed more theory,
      It was better than he expected,
    ]
  explanation:
    {
      en: “Could have done with” means he wanted more practice.,
      zh: could have done with 表示他希望多一些实践。,
    }
- id: listening-c1-1
  level: C1
  script:
    [
      [sam, 'So you’re backing the merger?'],
      [
        lin,
        'I wouldn’t go that far. Let’s just say that, given the alternatives, I’m not inclined to stand in its way.',
      ],
    ]
  question: How does the woman feel about the merger?
  options:
    [
      She reluctantly accepts it,
      She is strongly in favour of it,
      She intends to block it,
      She prefers an alternative,
    ]
  explanation:
    {
      en: She won’t back it but won’t “stand in its way” either.,
      zh: 她谈不上支持，但也不打算阻拦。,
    }
- id: listening-c1-2
  level: C1
  script:
    [
      [
        sam,
        'Striking as these findings are, they rest on a handful of volunteers, so it would be premature to start rewriting the textbooks.',
      ],
    ]
  question: What is the speaker’s reservation?
  options:
    [
      The sample was too small,
      The results were predictable,
      The volunteers were biased,
      The textbooks are outdated,
    ]
  explanation:
    { en: The findings “rest on a handful of volunteers”., zh: 研究结果只基于寥寥几名志愿者。 }
- id: listening-c1-3
  level: C1
  script:
    [
      [lin, 'I hear the launch went smoothly.'],
      [
        sam,
        'That’s certainly the official line. Between ourselves, it was touch and go until the last minute.',
      ],
    ]
  question: What does the man say about the launch?
  options:
    [
      It very nearly went wrong,
      It was postponed,
      It went exactly as planned,
      It was over very quickly,
    ]
  explanation:
    {
      en: “Touch and go” means that the outcome was in doubt.,
      zh: touch and go 意为“形势危急、结果难料”。,
    }
- id: listening-c2-1
  level: C2
  script:
    [
      [lin, 'What did the professor make of your thesis?'],
      [
        sam,
        'She commended the typography, and observed that the bibliography was admirably thorough. I drew my own conclusions.',
      ],
    ]
  question: What did the man conclude?
  options:
    [
      She thought little of it,
      She wanted more sources,
      She was deeply impressed,
      She wanted a new conclusion,
    ]
  explanation:
    {
      en: Praising only minor things is damning with faint praise.,
      zh: 只夸排版和参考文献，是明褒实贬。,
    }
- id: listening-c2-2
  level: C2
  script:
    [
      [
        sam,
        'The minister, having spent a decade railing against such subsidies, now finds them indispensable, a conversion not wholly unconnected with the forthcoming election.',
      ],
    ]
  question: What does the speaker imply about the minister?
  options:
    [
      The shift is opportunistic,
      New evidence proved persuasive,
      The election is already lost,
      The subsidies will be abolished,
    ]
  explanation:
    {
      en: '“Not wholly unconnected” is understatement: the election is the reason.',
      zh: not wholly unconnected 是含蓄的讽刺：转变正是为了选举。,
    }
- id: listening-c2-3
  level: C2
  script:
    [
      [sam, 'At least you won the lawsuit.'],
      [
        lin,
        'After a fashion. By the time the lawyers had taken their share, another such triumph would have finished us off altogether.',
      ],
    ]
  question: What does the woman mean?
  options:
    [
      Winning cost almost too much,
      The verdict was overturned,
      She plans to sue again,
      The lawyers deserve the credit,
    ]
  explanation:
    {
      en: 'It was a Pyrrhic victory: the fees nearly ruined them.',
      zh: 这是得不偿失的胜利：律师费几乎拖垮了他们。,
    }
