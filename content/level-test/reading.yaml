# Model-written. The first option of each item is the correct one; the server shuffles them.
- id: reading-a1-1
  level: A1
  passage: Hi Tom, I’m at the park with the dog. Your lunch is on the table. Love, Dad
  question: Where is Dad?
  options: [At the park, At home, At work, At school]
  explanation: { en: Dad writes “I’m at the park”., zh: 爸爸写道“I’m at the park”。 }
- id: reading-a1-2
  level: A1
  passage: City Library. Open Monday to Saturday, 9 to 5. Closed on Sunday.
  question: When can you go to the library?
  options: [Saturday morning, Sunday morning, Monday night, Sunday afternoon]
  explanation: { en: It is open on Saturday from nine., zh: 图书馆周六九点起开放。 }
- id: reading-a1-3
  level: A1
  passage: Anna has a red bike and a blue bag. Her brother’s bike is green.
  question: Anna’s bike is ___.
  options: [red, blue, green, black]
  explanation: { en: The green bike is her brother’s., zh: Anna 的车是红色的，绿色的是她兄弟的。 }
- id: reading-a2-1
  level: A2
  passage: Sam, my bus is late. Don’t wait outside in the rain. Go in and get us a table. I’ll be there soon. Jo
  question: What does Jo want Sam to do?
  options: [Wait inside, Meet the bus, Go home, Bring an umbrella]
  explanation:
    { en: Jo writes “Go in and get us a table”., zh: Jo 写道“Go in and get us a table”。 }
- id: reading-a2-2
  level: A2
  passage: The pool is closed this week for cleaning. Members can use the gym as usual, but swimming lessons start again next Monday.
  question: What can members do this week?
  options: [Use the gym, Take a swimming lesson, Swim in the evening, Help clean the pool]
  explanation:
    { en: Only the pool is closed; the gym is open “as usual”., zh: 只有泳池关闭，健身房照常开放。 }
- id: reading-a2-3
  level: A2
  passage: Ben wanted to fly to Paris, but the tickets cost too much. He took the train and enjoyed the views.
  question: Why did Ben take the train?
  options: [It was cheaper, It was faster, He is afraid of flying, He missed his plane]
  explanation: { en: The plane tickets “cost too much”., zh: 因为机票“cost too much”（太贵）。 }
- id: reading-b1-1
  level: B1
  passage: Items may be returned within 30 days with a receipt. Sale items can be exchanged, but we are unable to refund them.
  question: What is true of sale items?
  options:
    [
      You can swap them,
      You can get your money back,
      You can’t bring them back,
      They come without a receipt,
    ]
  explanation:
    {
      en: They “can be exchanged” but not refunded.,
      zh: 特价商品可以换货（exchange），但不能退款。,
    }
- id: reading-b1-2
  level: B1
  passage: I expected working from home to be lonely. In fact, I talk to my team more than before. What I do miss is the walk to the office.
  question: What surprised the writer?
  options:
    [
      Talking to colleagues more,
      Feeling so lonely at home all day,
      Having more work to do,
      Enjoying a daily walk,
    ]
  explanation:
    {
      en: '“In fact” introduces the surprise: talking to the team more.',
      zh: In fact 引出意外之处：与同事的交流反而更多了。,
    }
- id: reading-b1-3
  level: B1
  passage: The first few chapters are slow, and I nearly gave up. I’m glad I didn’t, because the ending is the best I’ve read this year.
  question: What does the writer think of the book?
  options: [It is worth finishing, It starts well, It ends too suddenly, It is too difficult]
  explanation: { en: The writer is glad not to have given up., zh: 作者庆幸自己没有中途放弃。 }
- id: reading-b2-1
  level: B2
  passage: Wider roads are meant to ease congestion. Yet by making driving more attractive, they tend to fill up within a few years, leaving journey times much as they were.
  question: What is the main point?
  options:
    [
      Wider roads help only briefly,
      Roads take too long to build,
      Driving is becoming less popular,
      Wider roads make journeys far slower,
    ]
  explanation:
    { en: The roads “fill up within a few years”., zh: 道路“几年内又会被填满”，缓解只是暂时的。 }
- id: reading-b2-2
  level: B2
  passage: While your experience impressed us, the post has gone to an internal candidate. We would, however, welcome an application should a similar role arise.
  question: What is the reader told?
  options:
    [
      To consider applying again,
      To gain more experience,
      To attend another interview,
      To accept a similar role,
    ]
  explanation:
    {
      en: They “would welcome an application” for a future role.,
      zh: 对方表示今后有类似职位时欢迎再次申请。,
    }
- id: reading-b2-3
  level: B2
  passage: Students who reread their notes often feel well prepared. Those who test themselves feel less sure, yet they consistently do better in exams.
  question: What does the text suggest?
  options:
    [
      Confidence can be misleading,
      Tests make students do worse,
      Rereading is the best method,
      Nervous students study longer,
    ]
  explanation:
    {
      en: The students who feel more prepared do less well.,
      zh: 自我感觉更好的学生，成绩反而较差。,
    }
- id: reading-c1-1
  level: C1
  passage: The director’s latest film is never less than handsome. One only wishes that some of the care lavished on its surfaces had been spared for the people who inhabit them.
  question: What is the reviewer’s criticism?
  options:
    [
      The characters are thin,
      The sets look cheap,
      The actors were treated badly,
      The plot is hard to follow,
    ]
  explanation:
    {
      en: Care went into the film’s look and not into its characters.,
      zh: 影片把心思都花在画面上，忽略了人物塑造。,
    }
- id: reading-c1-2
  level: C1
  passage: That the policy coincided with a fall in crime is beyond dispute. Whether it deserves the credit its architects claim is another matter, as neighbouring cities saw similar declines.
  question: What does the writer doubt?
  options:
    [
      That the policy caused the fall,
      That crime really fell,
      That crime fell in other cities too,
      That the policy was carried out,
    ]
  explanation:
    { en: Crime also fell in other cities., zh: 邻近城市的犯罪率同样下降，因此因果关系存疑。 }
- id: reading-c1-3
  level: C1
  passage: Far from stifling invention, constraints often provoke it. Given limitless options, designers tend to fall back on the familiar; denied them, they are obliged to think afresh.
  question: According to the text, complete freedom tends to produce ___.
  options: [conventional work, bold ideas, slower decisions, higher costs]
  explanation:
    {
      en: With limitless options designers “fall back on the familiar”.,
      zh: 选择不受限制时，设计师往往“退回到熟悉的做法”。,
    }
- id: reading-c2-1
  level: C2
  passage: His memoir is disarmingly frank about peccadilloes nobody had suspected, and thereby contrives to pass in silence over the one transgression everybody had.
  question: What does the writer imply?
  options:
    [
      His candour is a diversion,
      His confessions are invented,
      His memory is unreliable,
      His critics were mistaken,
    ]
  explanation:
    {
      en: He admits small faults in order to avoid the serious one.,
      zh: 他坦白小过失，是为了回避真正的大错。,
    }
- id: reading-c2-2
  level: C2
  passage: It would be churlish to deny the theory its elegance; it accommodates every conceivable outcome with an ease that its adherents, curiously, regard as a virtue.
  question: What is the writer’s objection to the theory?
  options:
    [
      Nothing could disprove it,
      It is clumsily expressed,
      It explains too few cases,
      It has too few supporters,
    ]
  explanation:
    {
      en: A theory that fits every outcome cannot be tested.,
      zh: 能解释一切结果的理论是无法证伪的。,
    }
- id: reading-c2-3
  level: C2
  passage: The committee, never knowingly precipitate, has resolved to revisit the question once the circumstances that made it urgent have safely ceased to obtain.
  question: What is the writer’s attitude to the committee?
  options:
    [Mocking its inaction, Admiring its prudence, Alarmed by its haste, Puzzled by its secrecy]
  explanation:
    {
      en: '“Never knowingly precipitate” is ironic: it waits until acting is pointless.',
      zh: never knowingly precipitate 是反讽：委员会总拖到事情不再重要。,
    }
