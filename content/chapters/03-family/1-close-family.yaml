id: close-family
subtitles:
  en: My family
  de: Meine Familie
  it: La mia famiglia
  fr: Ma famille
words:
  - id: famiglia
    headword: famiglia
    pos: noun
    gender: f
    plural: famiglias
    pronunciation: fəˈmiʎə
    meanings: { en: [family], de: [Familie], it: [famiglia], fr: [famille] }
    sentence: "Nossa famiglia ei gronda: nus havein tschun affons."
    sentenceMeanings:
      en: "Our family is big: we have five children."
      de: "Unsere Familie ist gross: Wir haben fünf Kinder."
      it: "La nostra famiglia è grande: abbiamo cinque figli."
      fr: "Notre famille est grande : nous avons cinq enfants."
  - id: bab
    headword: bab
    pos: noun
    gender: m
    plural: babs
    pronunciation: bap
    meanings: { en: [father, dad], de: [Vater, Papa], it: [padre, papà], fr: [père, papa] }
    sentence: Miu bab ha num Gion ed ei da Vrin.
    sentenceMeanings:
      en: My father is called Gion and is from Vrin.
      de: Mein Vater heisst Gion und ist aus Vrin.
      it: Mio padre si chiama Gion ed è di Vrin.
      fr: Mon père s'appelle Gion et il est de Vrin.
  - id: mumma
    headword: mumma
    pos: noun
    gender: f
    plural: mummas
    pronunciation: ˈmumə
    meanings: { en: [mother, mum], de: [Mutter, Mama], it: [madre, mamma], fr: [mère, maman] }
    sentence: Cun mia mumma discuorel jeu adina romontsch.
    sentenceMeanings:
      en: I always speak Romansh with my mother.
      de: Mit meiner Mutter spreche ich immer Romanisch.
      it: Con mia madre parlo sempre romancio.
      fr: Avec ma mère, je parle toujours romanche.
  - id: geniturs
    headword: geniturs
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: dʑəniˈturs
    meanings: { en: [parents], de: [Eltern], it: [genitori], fr: [parents] }
    sentence: Mes geniturs han num Rita e Placi.
    sentenceMeanings:
      en: My parents are called Rita and Placi.
      de: Meine Eltern heissen Rita und Placi.
      it: I miei genitori si chiamano Rita e Placi.
      fr: Mes parents s'appellent Rita et Placi.
  - id: fegl
    headword: fegl
    pos: noun
    gender: m
    plural: fegls
    pronunciation: feʎ
    meanings: { en: [son, leaf], de: [Sohn, Blatt], it: [figlio, foglia], fr: [fils, feuille] }
    sentence: Nus havein dus affons, in fegl ed ina feglia.
    sentenceMeanings:
      en: We have two children, a son and a daughter.
      de: Wir haben zwei Kinder, einen Sohn und eine Tochter.
      it: Abbiamo due bambini, un figlio e una figlia.
      fr: Nous avons deux enfants, un fils et une fille.
  - id: feglia
    headword: feglia
    pos: noun
    gender: f
    plural: feglias
    pronunciation: ˈfeʎə
    meanings: { en: [daughter], de: [Tochter], it: [figlia], fr: [fille] }
    sentence: La feglia da signur Caduff ha otg onns.
    sentenceMeanings:
      en: Mr Caduff's daughter is eight years old.
      de: Die Tochter von Herrn Caduff ist acht Jahre alt.
      it: La figlia del signor Caduff ha otto anni.
      fr: La fille de monsieur Caduff a huit ans.
  - id: frar
    headword: frar
    pos: noun
    gender: m
    plural: frars
    pronunciation: frar
    meanings: { en: [brother], de: [Bruder], it: [fratello], fr: [frère] }
    sentence: Miu frar grond beiba adina miu caffè!
    sentenceMeanings:
      en: My big brother always drinks my coffee!
      de: Mein grosser Bruder trinkt immer meinen Kaffee!
      it: Mio fratello maggiore beve sempre il mio caffè!
      fr: Mon grand frère boit toujours mon café !
  - id: sora
    headword: sora
    pos: noun
    gender: f
    plural: soras
    pronunciation: ˈsɔrə
    meanings: { en: [sister], de: [Schwester], it: [sorella], fr: [sœur] }
    sentence: Has ti in frar ni ina sora?
    sentenceMeanings:
      en: Do you have a brother or a sister?
      de: Hast du einen Bruder oder eine Schwester?
      it: Hai un fratello o una sorella?
      fr: As-tu un frère ou une sœur ?
  - id: fargliuns
    headword: fargliuns
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: fərˈʎuns
    meanings: { en: [siblings, brothers and sisters], de: [Geschwister], it: [fratelli e sorelle], fr: [frères et sœurs] }
    sentence: "Jeu hai treis fargliuns: dus frars ed ina sora."
    sentenceMeanings:
      en: "I have three siblings: two brothers and a sister."
      de: "Ich habe drei Geschwister: zwei Brüder und eine Schwester."
      it: "Tra fratelli e sorelle ne ho tre: due fratelli e una sorella."
      fr: "J'ai trois frères et sœurs : deux frères et une sœur."
  - id: tat
    headword: tat
    pos: noun
    gender: m
    plural: tats
    pronunciation: tat
    meanings: { en: [grandfather], de: [Grossvater], it: [nonno], fr: [grand-père] }
    sentence: Miu tat, il bab da mia mumma, ha otgonta onns.
    sentenceMeanings:
      en: My grandfather, my mother's father, is eighty.
      de: Mein Grossvater, der Vater meiner Mutter, ist achtzig.
      it: Mio nonno, il padre di mia madre, ha ottant'anni.
      fr: Mon grand-père, le père de ma mère, a quatre-vingts ans.
    phrases:
      - rm: tat e tatta
        meanings:
          en: grandparents
          de: Grosseltern
          it: nonni
          fr: grands-parents
  - id: tatta
    headword: tatta
    pos: noun
    gender: f
    plural: tattas
    pronunciation: ˈtatə
    meanings: { en: [grandmother], de: [Grossmutter], it: [nonna], fr: [grand-mère] }
    sentence: La dumengia fa la tatta caffè per tuts.
    sentenceMeanings:
      en: On Sundays Grandmother makes coffee for everyone.
      de: Am Sonntag macht die Grossmutter Kaffee für alle.
      it: La domenica la nonna fa il caffè per tutti.
      fr: Le dimanche, grand-mère fait du café pour tout le monde.
  - id: tiu
    headword: tiu
    pos: determiner
    pronunciation: tiw
    forms:
      feminine: tia
      masculinePlural: tes
      femininePlural: tias
      predicative: tes
    meanings: { en: [your], de: [dein], it: [tuo], fr: [ton] }
    hint:
      en: to one person you know well
      de: zu einer Person, die du duzt
      it: a una persona a cui dai del tu
      fr: à une personne que l'on tutoie
    sentence: E ti, vegns ti cun tiu frar?
    sentenceMeanings:
      en: And you, are you coming with your brother?
      de: Und du, kommst du mit deinem Bruder?
      it: E tu, vieni con tuo fratello?
      fr: Et toi, tu viens avec ton frère ?
  - id: siu
    headword: siu
    pos: determiner
    pronunciation: siw
    forms:
      feminine: sia
      masculinePlural: ses
      femininePlural: sias
      predicative: ses
      beforeVowel: [si']
    meanings: { en: [his, her], de: [sein, ihr], it: [suo], fr: [son] }
    sentence: Anna vegn oz cun siu um.
    sentenceMeanings:
      en: Anna is coming with her husband today.
      de: Anna kommt heute mit ihrem Mann.
      it: Oggi Anna viene con suo marito.
      fr: Anna vient aujourd'hui avec son mari.
  - id: nies
    headword: nies
    pos: determiner
    pronunciation: niəs
    forms:
      feminine: nossa
      masculinePlural: nos
      femininePlural: nossas
      predicative: nos
      beforeVowel: [noss']
    meanings: { en: [our], de: [unser], it: [nostro], fr: [notre] }
    sentence: Nus essan da Falera, quei ei nies vitg.
    sentenceMeanings:
      en: We are from Falera; that is our village.
      de: Wir sind aus Falera, das ist unser Dorf.
      it: Siamo di Falera, è il nostro paese.
      fr: Nous sommes de Falera, c'est notre village.
    irregularNote:
      en: Only the masculine singular is *nies*. The other forms are *nossa*, *nos* and *nossas*.
      de: Nur die männliche Einzahl lautet *nies*. Die anderen Formen sind *nossa*, *nos* und *nossas*.
      it: Solo il maschile singolare è *nies*. Le altre forme sono *nossa*, *nos* e *nossas*.
      fr: Seul le masculin singulier est *nies*. Les autres formes sont *nossa*, *nos* et *nossas*.
  - id: vies
    headword: vies
    pos: determiner
    pronunciation: viəs
    forms:
      feminine: vossa
      masculinePlural: vos
      femininePlural: vossas
      predicative: vos
    meanings: { en: [your], de: [euer, Ihr], it: [vostro, Suo], fr: [votre] }
    hint:
      en: to several people, or politely to one
      de: zu mehreren Personen oder höflich zu einer
      it: a più persone, o di cortesia a una sola
      fr: à plusieurs personnes, ou à une seule que l'on vouvoie
    sentence: Signur Derungs, cheu ei Vies te.
    sentenceMeanings:
      en: Mr Derungs, here is your tea.
      de: Herr Derungs, hier ist Ihr Tee.
      it: Signor Derungs, ecco il Suo tè.
      fr: Monsieur Derungs, voici votre thé.
    irregularNote:
      en: Only the masculine singular is *vies*. The other forms are *vossa*, *vos* and *vossas*.
      de: Nur die männliche Einzahl lautet *vies*. Die anderen Formen sind *vossa*, *vos* und *vossas*.
      it: Solo il maschile singolare è *vies*. Le altre forme sono *vossa*, *vos* e *vossas*.
      fr: Seul le masculin singulier est *vies*. Les autres formes sont *vossa*, *vos* et *vossas*.
  - id: lur
    headword: lur
    pos: determiner
    pronunciation: lur
    meanings: { en: [their], de: [ihr], it: [loro], fr: [leur] }
    hint:
      en: belonging to several people
      de: mehreren Personen gehörend
      it: "possessivo: di più persone"
      fr: qui appartient à plusieurs personnes
    sentence: Ils vischins e lur affons vegnan damaun.
    sentenceMeanings:
      en: The neighbours and their children are coming tomorrow.
      de: Die Nachbarn und ihre Kinder kommen morgen.
      it: I vicini e i loro bambini vengono domani.
      fr: Les voisins et leurs enfants viennent demain.
  - id: ensemen
    headword: ensemen
    pos: adverb
    pronunciation: ənˈsemən
    meanings: { en: [together], de: [zusammen, gemeinsam], it: [insieme], fr: [ensemble] }
    sentence: Gion e sia sora van ensemen a Glion.
    sentenceMeanings:
      en: Gion and his sister are going to Ilanz together.
      de: Gion und seine Schwester gehen zusammen nach Ilanz.
      it: Gion e sua sorella vanno insieme a Ilanz.
      fr: Gion et sa sœur vont ensemble à Ilanz.
  - id: viver
    headword: viver
    pos: verb
    pronunciation: ˈvivər
    auxiliary: haver
    forms:
      present: [vivel, vivas, viva, vivin, vivis, vivan]
      imperfect: [vivevel, vivevas, viveva, vivevan, vivevas, vivevan]
      conditional: [vivess, vivesses, vivess, vivessen, vivesses, vivessen]
      subjunctive: [vivi, vivies, vivi, vivîen, vivîes, vivien]
      participle: [viviu, vivius, vivida, vivi, vividas]
      imperative: [viva, vivi]
      gerund: vivend
    meanings: { en: [to live], de: [leben], it: [vivere], fr: [vivre] }
    hint:
      en: to be alive, to spend one's life
      de: am Leben sein, sein Leben verbringen
      it: essere in vita, trascorrere la vita
      fr: être en vie, passer sa vie
    sentence: Mia tatta viva aunc, ella ha tschien onns.
    sentenceForm: viva
    sentenceMeanings:
      en: My grandmother is still alive; she is a hundred.
      de: Meine Grossmutter lebt noch, sie ist hundert Jahre alt.
      it: Mia nonna vive ancora, ha cent'anni.
      fr: Ma grand-mère vit encore, elle a cent ans.
note:
  kind: grammar
  titles:
    en: My, your, our
    de: Mein, dein, unser
    it: Mio, tuo, nostro
    fr: Mon, ton, notre
  body:
    en: |-
      A possessive stands before its noun, with no article, and agrees with that noun, not with the owner. So *siu frar* is “his brother” or “her brother”, and *sia sora* is “his sister” or “her sister”.

      The table gives the singular, then the plural. *Lur* never changes. For someone you call *Vus*, use *Vies* and *Vossa*.
    de: |-
      Das Possessivpronomen steht ohne Artikel vor dem Nomen und richtet sich nach diesem. Anders als im Deutschen spielt es keine Rolle, ob etwas ihm oder ihr gehört: *siu frar* heisst «sein Bruder» oder «ihr Bruder».

      Die Tabelle zeigt zuerst die Einzahl, dann die Mehrzahl. *Lur* bleibt immer gleich. Wenn du jemanden mit *Vus* ansprichst, sagst du *Vies* und *Vossa*.
    it: |-
      Il possessivo precede il nome e concorda con esso, come in italiano, ma non vuole l'articolo: *mia casa* è «la mia casa», *mes geniturs* «i miei genitori».

      La tabella dà prima il singolare, poi il plurale. *Lur* non cambia mai. Con una persona a cui dici *Vus* usa *Vies* e *Vossa*.
    fr: |-
      Le possessif précède le nom, sans article, et s'accorde avec lui, comme en français : *siu frar* est « son frère », *sia sora* « sa sœur ». Le pluriel distingue lui aussi les deux genres.

      Le tableau donne le singulier, puis le pluriel. *Lur* ne change jamais. Avec une personne à qui vous dites *Vus*, employez *Vies* et *Vossa*.
  table:
    header:
      - ""
      - { en: masculine, de: männlich, it: maschile, fr: masculin }
      - { en: feminine, de: weiblich, it: femminile, fr: féminin }
    rows:
      - [jeu, "miu, mes", "mia, mias"]
      - [ti, "tiu, tes", "tia, tias"]
      - ["el, ella", "siu, ses", "sia, sias"]
      - [nus, "nies, nos", "nossa, nossas"]
      - [vus, "vies, vos", "vossa, vossas"]
      - ["els, ellas", lur, lur]
  examples:
    - rm: miu frar e mes geniturs
      meanings:
        en: my brother and my parents
        de: mein Bruder und meine Eltern
        it: mio fratello e i miei genitori
        fr: mon frère et mes parents
    - rm: Gion e sias soras
      meanings:
        en: Gion and his sisters
        de: Gion und seine Schwestern
        it: Gion e le sue sorelle
        fr: Gion et ses sœurs
