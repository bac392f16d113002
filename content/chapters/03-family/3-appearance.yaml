id: appearance
subtitles:
  en: What people look like
  de: Wie Leute aussehen
  it: L'aspetto delle persone
  fr: L'apparence
words:
  - id: glieud
    headword: glieud
    pos: noun
    gender: f
    pronunciation: ʎɛwt
    meanings: { en: [people], de: [Leute], it: [gente], fr: [gens] }
    hint:
      en: folk in general, not a nation
      de: Menschen allgemein, kein Volk
      it: le persone in generale, non un popolo
      fr: les personnes en général, pas un peuple
    sentence: La glieud da nies vitg discuora romontsch.
    sentenceMeanings:
      en: The people of our village speak Romansh.
      de: Die Leute in unserem Dorf sprechen Romanisch.
      it: La gente del nostro paese parla romancio.
      fr: Les gens de notre village parlent romanche.
    phrases:
      - rm: bia glieud
        meanings:
          en: a lot of people
          de: viele Leute
          it: molta gente
          fr: beaucoup de monde
  - id: persuna
    headword: persuna
    pos: noun
    gender: f
    plural: persunas
    pronunciation: pərˈsunə
    meanings: { en: [person], de: [Person], it: [persona], fr: [personne] }
    sentence: Ina persuna paga diesch francs, ina famiglia trenta.
    sentenceMeanings:
      en: One person pays ten francs, a family thirty.
      de: Eine Person zahlt zehn Franken, eine Familie dreissig.
      it: Una persona paga dieci franchi, una famiglia trenta.
      fr: Une personne paie dix francs, une famille trente.
  - id: buob
    headword: buob
    pos: noun
    gender: m
    plural: buobs
    pronunciation: buəp
    forms:
      feminine: buoba
      femininePlural: buobas
    meanings: { en: [boy], de: [Bub, Junge], it: [ragazzo, bambino], fr: [garçon] }
    sentence: Il buob pign silla foto ei miu bab!
    sentenceMeanings:
      en: The little boy in the photo is my father!
      de: Der kleine Bub auf dem Foto ist mein Vater!
      it: Il bambino piccolo nella foto è mio padre!
      fr: Le petit garçon sur la photo, c'est mon père !
  - id: matta
    headword: matta
    pos: noun
    gender: f
    plural: mattauns
    pronunciation: ˈmatə
    forms:
      variant: [mattas]
    meanings: { en: [girl, young woman], de: [Mädchen, junge Frau], it: [ragazza, giovane donna], fr: [jeune fille, jeune femme] }
    sentence: Quella matta ha gissiat onns e vegn da Sedrun.
    sentenceMeanings:
      en: That girl is seventeen and comes from Sedrun.
      de: Dieses Mädchen ist siebzehn und kommt aus Sedrun.
      it: Quella ragazza ha diciassette anni e viene da Sedrun.
      fr: Cette jeune fille a dix-sept ans et vient de Sedrun.
    irregularNote:
      en: The plural is *mattauns*. The regular *mattas* is used too.
      de: Die Mehrzahl lautet *mattauns*. Auch das regelmässige *mattas* ist gebräuchlich.
      it: Il plurale è *mattauns*. Si usa anche il regolare *mattas*.
      fr: Le pluriel est *mattauns*. La forme régulière *mattas* s'emploie aussi.
  - id: giuven
    headword: giuven
    pos: adjective
    pronunciation: ˈdʑuvən
    forms:
      feminine: giuvna
      masculinePlural: giuvens
      femininePlural: giuvnas
      predicative: giuvens
    meanings: { en: [young], de: [jung], it: [giovane], fr: [jeune] }
    sentence: "Mia onda ei aunc giuvna: ella ha vegn onns."
    sentenceForm: giuvna
    sentenceMeanings:
      en: "My aunt is still young: she is twenty."
      de: "Meine Tante ist noch jung: Sie ist zwanzig."
      it: "Mia zia è ancora giovane: ha vent'anni."
      fr: "Ma tante est encore jeune : elle a vingt ans."
  - id: vegl
    headword: vegl
    pos: adjective
    pronunciation: veʎ
    forms:
      feminine: veglia
      masculinePlural: vegls
      femininePlural: veglias
      predicative: vegls
    meanings: { en: [old], de: [alt], it: [vecchio], fr: [vieux] }
    sentence: Sin quella foto veglia ei la tatta aunc giuvna.
    sentenceForm: veglia
    sentenceMeanings:
      en: In this old photo Grandmother is still young.
      de: Auf diesem alten Foto ist die Grossmutter noch jung.
      it: In questa vecchia foto la nonna è ancora giovane.
      fr: Sur cette vieille photo, grand-mère est encore jeune.
  - id: ault
    headword: ault
    pos: adjective
    pronunciation: awlt
    forms:
      feminine: aulta
      masculinePlural: aults
      femininePlural: aultas
      predicative: aults
    meanings: { en: [high, tall], de: [hoch], it: [alto], fr: [haut] }
    hint:
      en: of mountains, buildings or prices
      de: von Bergen, Gebäuden oder Preisen
      it: di montagne, edifici o prezzi
      fr: se dit d'une montagne, d'un bâtiment ou d'un prix
    sentence: A Turitg ein las casas fetg aultas.
    sentenceForm: aultas
    sentenceMeanings:
      en: In Zurich the houses are very tall.
      de: In Zürich sind die Häuser sehr hoch.
      it: A Zurigo le case sono molto alte.
      fr: À Zurich, les maisons sont très hautes.
    phrases:
      - rm: dad ault
        meanings:
          en: loudly
          de: laut
          it: ad alta voce
          fr: à voix haute
  - id: liung
    headword: liung
    pos: adjective
    pronunciation: ljuŋ
    forms:
      feminine: liunga
      masculinePlural: liungs
      femininePlural: liungas
      predicative: liungs
    meanings: { en: [long], de: [lang], it: [lungo], fr: [long] }
    sentence: Il december ein las notgs liungas.
    sentenceForm: liungas
    sentenceMeanings:
      en: In December the nights are long.
      de: Im Dezember sind die Nächte lang.
      it: In dicembre le notti sono lunghe.
      fr: En décembre, les nuits sont longues.
  - id: cuort
    headword: cuort
    pos: adjective
    pronunciation: kuərt
    forms:
      feminine: cuorta
      masculinePlural: cuorts
      femininePlural: cuortas
      predicative: cuorts
      adverb: cuortamein
    meanings: { en: [short], de: [kurz], it: [corto, breve], fr: [court, bref] }
    sentence: Il fevrer ei in meins cuort.
    sentenceMeanings:
      en: February is a short month.
      de: Der Februar ist ein kurzer Monat.
      it: Febbraio è un mese corto.
      fr: Février est un mois court.
    phrases:
      - rm: en cuort
        meanings:
          en: shortly
          de: in Kürze
          it: tra poco
          fr: sous peu
  - id: ferm
    headword: ferm
    pos: adjective
    pronunciation: fɛrm
    forms:
      feminine: ferma
      masculinePlural: ferms
      femininePlural: fermas
      predicative: ferms
      adverb: fermamein
    meanings: { en: [strong], de: [stark, kräftig], it: [forte], fr: [fort] }
    sentence: Ti eis gia gronds e ferms, sco tiu bab!
    sentenceForm: ferms
    sentenceMeanings:
      en: You are already big and strong, like your father!
      de: Du bist schon gross und stark, wie dein Vater!
      it: Sei già grande e forte, come tuo padre!
      fr: Tu es déjà grand et fort, comme ton père !
  - id: gries
    headword: gries
    pos: adjective
    pronunciation: ɡriəs
    forms:
      feminine: grossa
      masculinePlural: gross
      femininePlural: grossas
      predicative: gross
    meanings: { en: [fat, thick], de: [dick], it: [grosso, grasso, spesso], fr: [gros, épais] }
    sentence: Nies gat gries beiba memia bia latg.
    sentenceMeanings:
      en: Our fat cat drinks too much milk.
      de: Unsere dicke Katze trinkt zu viel Milch.
      it: Il nostro grosso gatto beve troppo latte.
      fr: Notre gros chat boit trop de lait.
    irregularNote:
      en: "The vowel changes in all other forms: *el ei gross*, *ella ei grossa*."
      de: "In allen anderen Formen wechselt der Vokal: *el ei gross*, *ella ei grossa*."
      it: "In tutte le altre forme la vocale cambia: *el ei gross*, *ella ei grossa*."
      fr: "La voyelle change à toutes les autres formes : *el ei gross*, *ella ei grossa*."
  - id: magher
    headword: magher
    pos: adjective
    pronunciation: ˈmaɡər
    forms:
      feminine: magra
      masculinePlural: maghers
      femininePlural: magras
      predicative: maghers
    meanings: { en: [thin, lean], de: [mager, dünn], it: [magro], fr: [maigre] }
    sentence: Igl aug ei gross, mo sia dunna ei magra.
    sentenceForm: magra
    sentenceMeanings:
      en: Uncle is fat, but his wife is thin.
      de: Der Onkel ist dick, aber seine Frau ist dünn.
      it: Lo zio è grasso, ma sua moglie è magra.
      fr: L'oncle est gros, mais sa femme est maigre.
  - id: auter
    headword: auter
    pos: adjective
    pronunciation: ˈawtər
    forms:
      feminine: autra
      masculinePlural: auters
      femininePlural: autras
      predicative: auters
      adverb: autramein
    meanings: { en: [other, different], de: [anderer, anders], it: [altro, diverso], fr: [autre, différent] }
    sentence: Has ti aunc autras fotos da tia sora?
    sentenceForm: autras
    sentenceMeanings:
      en: Do you have any other photos of your sister?
      de: Hast du noch andere Fotos von deiner Schwester?
      it: Hai altre foto di tua sorella?
      fr: As-tu d'autres photos de ta sœur ?
    phrases:
      - rm: senz'auter
        meanings:
          en: certainly
          de: ohne Weiteres
          it: senz'altro
          fr: bien sûr
  - id: medem
    headword: medem
    pos: adjective
    pronunciation: məˈdem
    forms:
      feminine: medema
      masculinePlural: medems
      femininePlural: medemas
      predicative: medems
      adverb: medemamein
    meanings: { en: [same], de: [gleich, derselbe], it: [stesso, medesimo], fr: [même] }
    sentence: "Bab e fegl han il medem num: Giusep."
    sentenceMeanings:
      en: "Father and son have the same name: Giusep."
      de: "Vater und Sohn haben den gleichen Namen: Giusep."
      it: "Padre e figlio hanno lo stesso nome: Giusep."
      fr: "Le père et le fils ont le même prénom : Giusep."
  - id: sco
    headword: sco
    pos: conjunction
    pronunciation: ʃkɔ
    meanings: { en: [like, as], de: [wie], it: [come], fr: [comme] }
    hint:
      en: in comparisons, not in questions
      de: im Vergleich, nicht in der Frage
      it: nei paragoni, non nelle domande
      fr: dans une comparaison, pas dans une question
    sentence: Ti discuoras gia romontsch sco nus!
    sentenceMeanings:
      en: You already speak Romansh like us!
      de: Du sprichst schon Romanisch wie wir!
      it: Parli già romancio come noi!
      fr: Tu parles déjà romanche comme nous !
    phrases:
      - rm: sco adina
        meanings:
          en: as always
          de: wie immer
          it: come sempre
          fr: comme toujours
  - id: aschi
    headword: aschi
    pos: adverb
    pronunciation: əˈʃi
    forms:
      variant: [schi]
    meanings: { en: [so, as], de: [so], it: [così, tanto], fr: [si, aussi] }
    hint:
      en: before an adjective or adverb
      de: vor einem Adjektiv oder Adverb
      it: davanti a un aggettivo o a un avverbio
      fr: devant un adjectif ou un adverbe
    sentence: Nina ei gia aschi gronda sco sia mumma.
    sentenceMeanings:
      en: Nina is already as tall as her mother.
      de: Nina ist schon so gross wie ihre Mutter.
      it: Nina è già tanto alta quanto sua madre.
      fr: Nina est déjà aussi grande que sa mère.
  - id: semegliar
    headword: semegliar
    pos: verb
    pronunciation: səməˈʎar
    auxiliary: haver
    forms:
      present: [semegliel, semeglias, semeglia, semegliein, semeglieis, semeglian]
      imperfect: [semegliavel, semegliavas, semegliava, semegliavan, semegliavas, semegliavan]
      conditional: [semegliass, semegliasses, semegliass, semegliassen, semegliasses, semegliassen]
      subjunctive: [semegli, semeglies, semegli, semeglieien, semeglieies, semeglien]
      participle: [semegliau, null, null, null, null]
      imperative: [null, null]
      gerund: semegliond
    meanings: { en: [to look like, to resemble], de: [gleichen, ähneln], it: [assomigliare], fr: [ressembler] }
    sentence: Sin quella foto semeglia Luregn fetg siu tat.
    sentenceForm: semeglia
    sentenceMeanings:
      en: In this photo Luregn looks a lot like his grandfather.
      de: Auf diesem Foto gleicht Luregn seinem Grossvater sehr.
      it: In questa foto Luregn assomiglia molto a suo nonno.
      fr: Sur cette photo, Luregn ressemble beaucoup à son grand-père.
    evidence:
      forms: The corpus shows no perfect. It uses the verb with a direct object, so the auxiliary is haver.
  - id: veser
    headword: veser
    pos: verb
    pronunciation: vəˈzer
    auxiliary: haver
    forms:
      present: [vesel, vesas, vesa, vesein, veseis, vesan]
      imperfect: [vesevel, vesevas, veseva, vesevan, vesevas, vesevan]
      conditional: [vesess, vesesses, vesess, vesessen, vesesses, vesessen]
      subjunctive: [vesi, vesies, vesi, veseien, veseies, vesien]
      participle: [viu, vesius, vesida, vesi, vesidas]
      imperative: [null, null]
      gerund: vesend
    meanings: { en: [to see], de: [sehen], it: [vedere], fr: [voir] }
    sentence: Nua eis ti silla foto? Jeu vesel mo tiu frar.
    sentenceForm: vesel
    sentenceMeanings:
      en: Where are you in the photo? I can only see your brother.
      de: Wo bist du auf dem Foto? Ich sehe nur deinen Bruder.
      it: Dove sei nella foto? Vedo solo tuo fratello.
      fr: Où es-tu sur la photo ? Je ne vois que ton frère.
    irregularNote:
      en: "The past participle is short: *jeu hai viu*. Its feminine is *vesida*."
      de: "Das Partizip ist kurz: *jeu hai viu*. Die weibliche Form lautet *vesida*."
      it: "Il participio passato è breve: *jeu hai viu*. Il femminile è *vesida*."
      fr: "Le participe passé est court : *jeu hai viu*. Son féminin est *vesida*."
    phrases:
      - rm: veser ora
        meanings:
          en: to look, to appear
          de: aussehen
          it: avere l'aspetto
          fr: avoir l'air
note:
  kind: grammar
  titles:
    en: Adjectives agree
    de: Adjektive passen sich an
    it: L'accordo dell'aggettivo
    fr: L'accord de l'adjectif
  body:
    en: |-
      An adjective matches its noun. Add *-a* for the feminine, *-s* for the masculine plural and *-as* for the feminine plural. Most adjectives follow the noun, though common short ones often come first: *ina biala foto*.

      An unstressed *-en*, *-er* or *-el* loses its vowel in the feminine: *giuven* becomes *giuvna*, and *magher* becomes *magra*.
    de: |-
      Das Adjektiv richtet sich nach dem Nomen. Die weibliche Form endet auf *-a*, die männliche Mehrzahl auf *-s*, die weibliche auf *-as*. Die meisten Adjektive stehen nach dem Nomen, häufige kurze oft davor: *ina biala foto*.

      Unbetontes *-en*, *-er* oder *-el* verliert in der weiblichen Form den Vokal: Aus *giuven* wird *giuvna*, aus *magher* wird *magra*.
    it: |-
      L'aggettivo concorda con il nome. Aggiungi *-a* per il femminile, *-s* per il maschile plurale e *-as* per il femminile plurale. Di solito segue il nome, ma quelli brevi e comuni spesso lo precedono: *ina biala foto*.

      Le finali atone *-en*, *-er* ed *-el* perdono la vocale al femminile: *giuven* diventa *giuvna*, *magher* diventa *magra*.
    fr: |-
      L'adjectif s'accorde avec le nom. Ajoutez *-a* au féminin, *-s* au masculin pluriel et *-as* au féminin pluriel ; toutes ces terminaisons se prononcent. Il suit en général le nom, mais les adjectifs courts et fréquents le précèdent souvent : *ina biala foto*.

      Les finales atones *-en*, *-er* et *-el* perdent leur voyelle au féminin : *giuven* devient *giuvna*, *magher* devient *magra*.
  table:
    header:
      - ""
      - { en: masculine, de: männlich, it: maschile, fr: masculin }
      - { en: feminine, de: weiblich, it: femminile, fr: féminin }
    rows:
      - - { en: singular, de: Einzahl, it: singolare, fr: singulier }
        - vegl
        - veglia
      - - { en: plural, de: Mehrzahl, it: plurale, fr: pluriel }
        - vegls
        - veglias
  examples:
    - rm: in um vegl ed ina dunna giuvna
      meanings:
        en: an old man and a young woman
        de: ein alter Mann und eine junge Frau
        it: un uomo vecchio e una donna giovane
        fr: un vieil homme et une jeune femme
    - rm: Las fotos ein veglias.
      meanings:
        en: The photos are old.
        de: Die Fotos sind alt.
        it: Le foto sono vecchie.
        fr: Les photos sont vieilles.
