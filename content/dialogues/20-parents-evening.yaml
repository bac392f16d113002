id: parents-evening
chapterId: education
titles:
  en: Parents' evening
  de: Am Elternabend
  it: La serata dei genitori
  fr: La soirée des parents
setting:
  en: Reto Caduff comes to hear how his son Linus is doing. The teacher, Barla, once taught Reto too.
  de: Reto Caduff will hören, wie es mit seinem Sohn Linus läuft. Bei der Lehrerin Barla ging er einst selbst zur Schule.
  it: Reto Caduff viene a sentire come va suo figlio Linus. Barla, la maestra, un tempo ha insegnato anche a lui.
  fr: Reto Caduff vient prendre des nouvelles de son fils Linus. Barla, l'institutrice, a eu autrefois Reto pour élève.
lines:
  - speaker: Barla
    rm: Buna sera, signur Caduff! Prendei plaz.
    meanings:
      en: Good evening, Mr Caduff! Take a seat.
      de: Guten Abend, Herr Caduff! Nehmen Sie Platz.
      it: Buonasera, signor Caduff! Si accomodi.
      fr: Bonsoir, monsieur Caduff ! Prenez place.
  - speaker: Reto
    rm: Engraziel. En questa stanza mavel jeu sez a scola!
    meanings:
      en: Thank you. I used to go to school in this room myself!
      de: Danke. In diesem Zimmer ging ich selbst zur Schule!
      it: Grazie. In quest'aula venivo a scuola anch'io!
      fr: Merci. J'allais moi-même à l'école dans cette salle !
  - speaker: Barla
    rm: Jeu sai. Vus sesevas adina leu sper la finiastra.
    meanings:
      en: I know. You always sat there by the window.
      de: Ich weiss. Sie sassen immer dort am Fenster.
      it: Lo so. Lei sedeva sempre là, accanto alla finestra.
      fr: Je sais. Vous étiez toujours assis là, près de la fenêtre.
  - speaker: Reto
    rm: E Vus eras ualti severa. Co va ei cun Linus?
    meanings:
      en: And you were rather strict. How is Linus getting on?
      de: Und Sie waren ziemlich streng. Wie läuft es mit Linus?
      it: E Lei era piuttosto severa. Come va con Linus?
      fr: Et vous étiez assez sévère. Comment ça se passe avec Linus ?
  - speaker: Barla
    rm: Fetg bein. El ei attents e legia bugen.
    meanings:
      en: Very well. He is attentive and likes reading.
      de: Sehr gut. Er ist aufmerksam und liest gern.
      it: Molto bene. È attento e legge volentieri.
      fr: Très bien. Il est attentif et il aime lire.
  - speaker: Reto
    rm: Ed en matematica? Ha el bunas notas?
    meanings:
      en: And in maths? Does he get good marks?
      de: Und in Mathematik? Hat er gute Noten?
      it: E in matematica? Ha bei voti?
      fr: Et en mathématiques ? A-t-il de bonnes notes ?
  - speaker: Barla
    rm: Gie, en scola quenta el bein. Il problem ein ils pensums.
    meanings:
      en: Yes, at school he is good at sums. The problem is the homework.
      de: Ja, in der Schule rechnet er gut. Das Problem sind die Hausaufgaben.
      it: Sì, a scuola fa bene i conti. Il problema sono i compiti.
      fr: Oui, à l'école il calcule bien. Le problème, ce sont les devoirs.
  - speaker: Reto
    rm: Propi? Quels ein adina fatgs!
    meanings:
      en: Really? It is always done!
      de: Wirklich? Die sind immer gemacht!
      it: Davvero? Quelli sono sempre fatti!
      fr: Vraiment ? Ils sont toujours faits !
  - speaker: Barla
    rm: "Mirei cheu el carnet: siat gadas otg fan tschunconta."
    meanings:
      en: "Look here in the exercise book: seven times eight is fifty."
      de: "Schauen Sie hier im Heft: Sieben mal acht macht fünfzig."
      it: "Guardi qui sul quaderno: sette per otto fa cinquanta."
      fr: "Regardez ici, dans le cahier : sept fois huit font cinquante."
  - speaker: Reto
    rm: E quei ei buc endretg?
    meanings:
      en: And that isn't right?
      de: Und das ist nicht richtig?
      it: E non è giusto?
      fr: Et ce n'est pas juste ?
  - speaker: Barla
    rm: Na. Il medem sbagl fagevas Vus gia avon trenta onns.
    meanings:
      en: No. You were already making the same mistake thirty years ago.
      de: Nein. Denselben Fehler machten Sie schon vor dreissig Jahren.
      it: No. Lei faceva lo stesso errore già trent'anni fa.
      fr: Non. Vous faisiez déjà la même faute il y a trente ans.
  - speaker: Reto
    rm: Perstgisei, jeu level mo gidar empau.
    meanings:
      en: Sorry, I only wanted to help a bit.
      de: Entschuldigen Sie, ich wollte nur ein bisschen helfen.
      it: Mi scusi, volevo solo aiutare un po'.
      fr: Excusez-moi, je voulais seulement aider un peu.
  - speaker: Barla
    rm: Dumandei Linus, el declara quei bugen a Vus!
    meanings:
      en: Ask Linus, he will be glad to explain it to you!
      de: Fragen Sie Linus, er erklärt es Ihnen gern!
      it: Chieda a Linus, glielo spiega volentieri!
      fr: Demandez à Linus, il vous l'expliquera volontiers !
