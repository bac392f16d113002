id: studies
subtitles:
  en: Studying
  de: Ausbildung und Studium
  it: Gli studi
  fr: Les études
words:
  - id: scolaziun
    headword: scolaziun
    pos: noun
    gender: f
    plural: scolaziuns
    pronunciation: ʃkɔləˈtsjun
    meanings: { en: [training, schooling], de: [Ausbildung, Schulbildung], it: [formazione, istruzione], fr: [formation, scolarité] }
    hint:
      en: "for a profession, not in sport"
      de: für einen Beruf
      it: per una professione
      fr: pour un métier
    synonyms: [formaziun]
    sentence: La scolaziun da tgirunza cuoza treis onns.
    sentenceMeanings:
      en: Training as a nurse takes three years.
      de: Die Ausbildung zur Pflegefachfrau dauert drei Jahre.
      it: La formazione di infermiera dura tre anni.
      fr: La formation d'infirmière dure trois ans.
  - id: gimnasi
    headword: gimnasi
    pos: noun
    gender: m
    plural: gimnasis
    pronunciation: dʑimˈnazi
    meanings: { en: [grammar school], de: [Gymnasium], it: [liceo], fr: [lycée, gymnase] }
    sentence: Suenter il gimnasi vul Selina studegiar medischina.
    sentenceMeanings:
      en: After grammar school Selina wants to study medicine.
      de: Nach dem Gymnasium will Selina Medizin studieren.
      it: Dopo il liceo Selina vuole studiare medicina.
      fr: Après le lycée, Selina veut étudier la médecine.
  - id: universitad
    headword: universitad
    pos: noun
    gender: f
    plural: universitads
    pronunciation: univərziˈtat
    meanings: { en: [university], de: [Universität], it: [università], fr: [université] }
    sentence: Mia sora ei studenta all'universitad da Berna.
    sentenceMeanings:
      en: My sister is a student at the University of Bern.
      de: Meine Schwester ist Studentin an der Universität Bern.
      it: Mia sorella è studentessa all'Università di Berna.
      fr: Ma sœur est étudiante à l'Université de Berne.
  - id: student
    headword: student
    pos: noun
    gender: m
    plural: students
    pronunciation: ʃtuˈdɛnt
    forms:
      feminine: studenta
      femininePlural: studentas
    meanings: { en: [student], de: [Student], it: [studente], fr: [étudiant] }
    sentence: Sco student haveva Reto biars cudischs e paucs daners.
    sentenceMeanings:
      en: As a student, Reto had lots of books and little money.
      de: Als Student hatte Reto viele Bücher und wenig Geld.
      it: Da studente Reto aveva molti libri e pochi soldi.
      fr: Quand il était étudiant, Reto avait beaucoup de livres et peu d'argent.
  - id: studi
    headword: studi
    pos: noun
    gender: m
    plural: studis
    pronunciation: ˈʃtudi
    meanings: { en: [studies, study], de: [Studium, Studie], it: [studi, studio], fr: [études, étude] }
    sentence: Duront miu studi luvravel jeu en in'ustria.
    sentenceMeanings:
      en: During my studies I worked at an inn.
      de: Während meines Studiums arbeitete ich in einem Gasthaus.
      it: Durante gli studi lavoravo in un'osteria.
      fr: Pendant mes études, je travaillais dans une auberge.
  - id: studegiar
    headword: studegiar
    pos: verb
    pronunciation: ʃtudəˈdʑar
    auxiliary: haver
    forms:
      present: [studegel, studegias, studegia, studegein, studegeis, studegian]
      imperfect: [studegiavel, studegiavas, studegiava, studegiavan, studegiavas, studegiavan]
      conditional: [studegiass, studegiasses, studegiass, studegiassen, studegiasses, studegiassen]
      subjunctive: [studegi, studegies, studegi, studegeien, studegeies, studegien]
      participle: [studegiau, studegiaus, studegiada, studegiai, studegiadas]
      imperative: [studegia, studegei]
      gerund: studegiond
    meanings: { en: [to study, to think over], de: [studieren, nachdenken], it: [studiare, riflettere], fr: [étudier, réfléchir] }
    sentence: Miu frar studegia a Turitg per daventar miedi.
    sentenceForm: studegia
    sentenceMeanings:
      en: My brother is studying in Zurich to become a doctor.
      de: Mein Bruder studiert in Zürich, um Arzt zu werden.
      it: Mio fratello studia a Zurigo per diventare medico.
      fr: Mon frère étudie à Zurich pour devenir médecin.
  - id: cuors
    headword: cuors
    pos: noun
    gender: m
    plural: cuors
    pronunciation: kuərs
    meanings: { en: [course], de: [Kurs, Lehrgang], it: [corso], fr: [cours] }
    sentence: Questa stad fetsch jeu in cuors da romontsch.
    sentenceMeanings:
      en: This summer I am doing a Romansh course.
      de: Diesen Sommer mache ich einen Romanischkurs.
      it: Quest'estate faccio un corso di romancio.
      fr: Cet été, je suis un cours de romanche.
    phrases:
      - rm: cuors da lungatg
        meanings:
          en: language course
          de: Sprachkurs
          it: corso di lingua
          fr: cours de langue
  - id: diplom
    headword: diplom
    pos: noun
    gender: m
    plural: diploms
    pronunciation: diˈplɔm
    meanings: { en: [diploma], de: [Diplom], it: [diploma], fr: [diplôme] }
    sentence: Suenter il davos examen ha Gianna survegniu siu diplom.
    sentenceMeanings:
      en: After the last exam Gianna received her diploma.
      de: Nach der letzten Prüfung hat Gianna ihr Diplom bekommen.
      it: Dopo l'ultimo esame Gianna ha ricevuto il diploma.
      fr: Après le dernier examen, Gianna a reçu son diplôme.
  - id: biblioteca
    headword: biblioteca
    pos: noun
    gender: f
    plural: bibliotecas
    pronunciation: bibljɔˈtekə
    meanings: { en: [library], de: [Bibliothek], it: [biblioteca], fr: [bibliothèque] }
    sentence: Nossa biblioteca ha era cudischs per affons.
    sentenceMeanings:
      en: Our library has children's books too.
      de: Unsere Bibliothek hat auch Bücher für Kinder.
      it: La nostra biblioteca ha anche libri per bambini.
      fr: Notre bibliothèque a aussi des livres pour enfants.
  - id: scienzia
    headword: scienzia
    pos: noun
    gender: f
    plural: scienzias
    pronunciation: stsiˈɛntsjə
    meanings: { en: [science], de: [Wissenschaft], it: [scienza], fr: [science] }
    sentence: Gnanc la scienzia sa declarar tut.
    sentenceMeanings:
      en: Not even science can explain everything.
      de: Nicht einmal die Wissenschaft kann alles erklären.
      it: Nemmeno la scienza sa spiegare tutto.
      fr: Même la science ne peut pas tout expliquer.
  - id: matematica
    headword: matematica
    pos: noun
    gender: f
    pronunciation: mətəˈmatikə
    meanings: { en: [mathematics, maths], de: [Mathematik], it: [matematica], fr: [mathématiques] }
    sentence: Andri quenta bugen ed ei ferms en matematica.
    sentenceMeanings:
      en: Andri likes doing sums and is good at maths.
      de: Andri rechnet gern und ist stark in Mathematik.
      it: Ad Andri piace fare i conti ed è forte in matematica.
      fr: Andri aime calculer et il est fort en mathématiques.
  - id: historia
    headword: historia
    pos: noun
    gender: f
    plural: historias
    pronunciation: iʃˈtɔrjə
    meanings: { en: [story, history], de: [Geschichte, Erzählung], it: [storia, racconto], fr: [histoire, récit] }
    sentence: Il tat raquintava adina la medema historia.
    sentenceMeanings:
      en: Grandfather always told the same story.
      de: Der Grossvater erzählte immer dieselbe Geschichte.
      it: Il nonno raccontava sempre la stessa storia.
      fr: Grand-père racontait toujours la même histoire.
    irregularNote:
      en: "The h is silent, yet the article is usually written in full: *la historia*."
      de: "Das h ist stumm, doch der Artikel wird meist ausgeschrieben: *la historia*."
      it: "La h è muta, ma di solito l'articolo si scrive per intero: *la historia*."
      fr: "Le h est muet, mais l'article s'écrit d'ordinaire en entier : *la historia*."
  - id: interess
    headword: interess
    pos: noun
    gender: m
    plural: interess
    pronunciation: intəˈrɛs
    meanings: { en: [interest], de: [Interesse], it: [interesse], fr: [intérêt] }
    hint:
      en: curiosity, not what a bank pays
      de: Neugier oder Anliegen
      it: la curiosità, non quello che paga la banca
      fr: la curiosité, pas ce que verse la banque
    sentence: Ils students tedlavan cun grond interess.
    sentenceMeanings:
      en: The students were listening with great interest.
      de: Die Studenten hörten mit grossem Interesse zu.
      it: Gli studenti ascoltavano con grande interesse.
      fr: Les étudiants écoutaient avec grand intérêt.
  - id: interessant
    headword: interessant
    pos: adjective
    pronunciation: intərəˈsant
    forms:
      feminine: interessanta
      masculinePlural: interessants
      femininePlural: interessantas
      predicative: interessants
    meanings: { en: [interesting], de: [interessant], it: [interessante], fr: [intéressant] }
    sentence: Jeu hai legiu in cudisch interessant davart las lavinas.
    sentenceMeanings:
      en: I have read an interesting book about avalanches.
      de: Ich habe ein interessantes Buch über Lawinen gelesen.
      it: Ho letto un libro interessante sulle valanghe.
      fr: J'ai lu un livre intéressant sur les avalanches.
  - id: interessar
    headword: interessar
    pos: verb
    pronunciation: intərəˈsar
    auxiliary: haver
    forms:
      present: [interesseschel, interesseschas, interessescha, interessein, interesseis, interesseschan]
      imperfect: [interessavel, interessavas, interessava, interessavan, interessavas, interessavan]
      conditional: [interessass, interessasses, interessass, interessassen, interessasses, interessassen]
      subjunctive: [interesseschi, interesseschies, interesseschi, interesseien, interesseies, interesseschien]
      participle: [interessau, interessaus, interessada, interessai, interessadas]
      imperative: [null, null]
      gerund: interessond
    meanings: { en: [to interest], de: [interessieren], it: [interessare], fr: [intéresser] }
    sentence: La historia da nies vitg interessescha mei fetg.
    sentenceForm: interessescha
    sentenceMeanings:
      en: The history of our village interests me a lot.
      de: Die Geschichte unseres Dorfes interessiert mich sehr.
      it: La storia del nostro villaggio mi interessa molto.
      fr: L'histoire de notre village m'intéresse beaucoup.
  - id: frequentar
    headword: frequentar
    pos: verb
    pronunciation: frəkwənˈtar
    auxiliary: haver
    forms:
      present: [frequentel, frequentas, frequenta, frequentein, frequenteis, frequentan]
      imperfect: [frequentavel, frequentavas, frequentava, frequentavan, frequentavas, frequentavan]
      conditional: [frequentass, frequentasses, frequentass, frequentassen, frequentasses, frequentassen]
      subjunctive: [frequenti, frequenties, frequenti, frequenteien, frequenteies, frequentien]
      participle: [frequentau, frequentaus, frequentada, frequentai, frequentadas]
      imperative: [frequenta, frequentei]
      gerund: frequentond
    meanings: { en: [to attend], de: [regelmässig besuchen], it: [frequentare], fr: [fréquenter] }
    sentence: Treis affons dil vitg frequentavan il gimnasi a Cuera.
    sentenceForm: frequentavan
    sentenceMeanings:
      en: Three children from the village attended grammar school in Chur.
      de: Drei Kinder aus dem Dorf besuchten das Gymnasium in Chur.
      it: Tre ragazzi del villaggio frequentavano il liceo a Coira.
      fr: Trois enfants du village fréquentaient le lycée à Coire.
  - id: presentar
    headword: presentar
    pos: verb
    pronunciation: prəzənˈtar
    auxiliary: haver
    forms:
      present: [presentel, presentas, presenta, presentein, presenteis, presentan]
      imperfect: [presentavel, presentavas, presentava, presentavan, presentavas, presentavan]
      conditional: [presentass, presentasses, presentass, presentassen, presentasses, presentassen]
      subjunctive: [presenti, presenties, presenti, presenteien, presenteies, presentien]
      participle: [presentau, presentaus, presentada, presentai, presentadas]
      imperative: [presenta, presentei]
      gerund: presentond
    meanings: { en: [to present, to introduce], de: [präsentieren, vorstellen], it: [presentare], fr: [présenter] }
    sentence: Oz presenta Flurina sia lavur alla classa.
    sentenceForm: presenta
    sentenceMeanings:
      en: Today Flurina is presenting her work to the class.
      de: Heute stellt Flurina der Klasse ihre Arbeit vor.
      it: Oggi Flurina presenta il suo lavoro alla classe.
      fr: Aujourd'hui, Flurina présente son travail à la classe.
  - id: formaziun
    headword: formaziun
    pos: noun
    gender: f
    plural: formaziuns
    pronunciation: fɔrməˈtsjun
    meanings: { en: [education, training, formation], de: [Bildung, Ausbildung, Formation], it: [formazione], fr: [formation] }
    sentence: Ina buna formaziun arva biaras portas.
    sentenceMeanings:
      en: A good education opens many doors.
      de: Eine gute Ausbildung öffnet viele Türen.
      it: Una buona formazione apre molte porte.
      fr: Une bonne formation ouvre bien des portes.
note:
  kind: culture
  titles:
    en: Leaving the valley to study
    de: Zum Studium aus dem Tal
    it: Lasciare la valle per studiare
    fr: Quitter la vallée pour étudier
  body:
    en: The Benedictine abbey in *Mustér* runs a grammar school, where young people from the valley learn alongside boarders. Others go to the cantonal school in *Cuera*, the town where Romansh primary teachers also train. The canton has no university of its own; Romansh itself can be studied in Zurich and Fribourg. Many take the train home on Friday evening, for the family, the choir or the band.
    de: Das Benediktinerkloster in *Mustér* führt ein Gymnasium, in dem Jugendliche aus dem Tal zusammen mit Internatsschülern lernen. Andere besuchen die Kantonsschule in *Cuera*; in dieser Stadt werden auch die romanischen Primarlehrpersonen ausgebildet. Eine eigene Universität hat der Kanton nicht; Romanisch kann man in Zürich und Freiburg studieren. Viele fahren am Freitagabend mit dem Zug heim, zur Familie, zum Chor oder zur Dorfmusik.
    it: L'abbazia benedettina di *Mustér* gestisce un liceo, dove i giovani della valle studiano insieme agli allievi del convitto. Altri frequentano la scuola cantonale di *Cuera*, la città in cui si formano anche i maestri romanci. Il cantone non ha una propria università; il romancio si può studiare a Zurigo e a Friburgo. Il venerdì sera molti tornano a casa in treno, per la famiglia, il coro o la banda.
    fr: L'abbaye bénédictine de *Mustér* dirige un lycée, où les jeunes de la vallée côtoient des internes. D'autres fréquentent l'école cantonale de *Cuera*, ville où se forment aussi les instituteurs romanches. Le canton n'a pas sa propre université ; le romanche s'étudie à Zurich et à Fribourg. Le vendredi soir, beaucoup rentrent en train pour retrouver la famille, le chœur ou la fanfare.
  examples:
    - rm: Miu bab mava a scola a Mustér.
      meanings:
        en: My father went to school in Disentis.
        de: Mein Vater ging in Disentis zur Schule.
        it: Mio padre andava a scuola a Disentis.
        fr: Mon père allait à l'école à Disentis.
    - rm: Sco studenta turnavel jeu mintga venderdis a casa.
      meanings:
        en: As a student I came home every Friday.
        de: Als Studentin kam ich jeden Freitag nach Hause.
        it: Da studentessa tornavo a casa ogni venerdì.
        fr: Étudiante, je rentrais à la maison tous les vendredis.
