id: job-interview
chapterId: work
titles:
  en: A job interview
  de: Das Vorstellungsgespräch
  it: Un colloquio di lavoro
  fr: Un entretien d'embauche
setting:
  en: Late morning at a hotel in Breil. Curdin Maissen has applied for a job, and Silvia, the director, keeps glancing at the clock.
  de: Später Vormittag in einem Hotel in Brigels. Curdin Maissen hat sich beworben, und die Direktorin Silvia schaut immer wieder auf die Uhr.
  it: Tarda mattinata in un albergo di Breil. Curdin Maissen si è candidato per un posto e Silvia, la direttrice, continua a guardare l'orologio.
  fr: Fin de matinée dans un hôtel de Breil. Curdin Maissen a postulé, et Silvia, la directrice, ne cesse de regarder l'heure.
lines:
  - speaker: Silvia
    rm: Bien di, signur Maissen. Savesses Vus sepresentar, per plascher?
    meanings:
      en: Good morning, Mr Maissen. Could you introduce yourself, please?
      de: Guten Tag, Herr Maissen. Könnten Sie sich bitte vorstellen?
      it: Buongiorno, signor Maissen. Potrebbe presentarsi, per favore?
      fr: Bonjour, monsieur Maissen. Pourriez-vous vous présenter, s'il vous plaît ?
  - speaker: Curdin
    rm: Bugen. Jeu hai fatg igl emprendissadi da cuschinier a Cuera.
    meanings:
      en: Gladly. I did my apprenticeship as a cook in Chur.
      de: Gern. Ich habe die Lehre als Koch in Chur gemacht.
      it: Volentieri. Ho fatto l'apprendistato di cuoco a Coira.
      fr: Volontiers. J'ai fait mon apprentissage de cuisinier à Coire.
  - speaker: Silvia
    rm: Haveis Vus experientscha en ina gronda cuschina?
    meanings:
      en: Do you have experience in a large kitchen?
      de: Haben Sie Erfahrung in einer grossen Küche?
      it: Ha esperienza in una grande cucina?
      fr: Avez-vous de l'expérience dans une grande cuisine ?
  - speaker: Curdin
    rm: Gie, jeu hai luvrau tschun onns en in hotel a Turitg.
    meanings:
      en: Yes, I worked in a hotel in Zurich for five years.
      de: Ja, ich habe fünf Jahre in einem Hotel in Zürich gearbeitet.
      it: Sì, ho lavorato cinque anni in un albergo a Zurigo.
      fr: Oui, j'ai travaillé cinq ans dans un hôtel à Zurich.
  - speaker: Silvia
    rm: E pertgei leis Vus midar plazza?
    meanings:
      en: And why do you want to change jobs?
      de: Und warum wollen Sie die Stelle wechseln?
      it: E perché vuole cambiare lavoro?
      fr: Et pourquoi voulez-vous changer d'emploi ?
  - speaker: Curdin
    rm: Jeu less puspei viver en Surselva.
    meanings:
      en: I would like to live in the Surselva again.
      de: Ich möchte wieder in der Surselva leben.
      it: Vorrei tornare a vivere in Surselva.
      fr: Je voudrais revenir vivre en Surselva.
  - speaker: Silvia
    rm: Tier nus vegnis Vus a luvrar era la dumengia.
    meanings:
      en: With us you will work on Sundays too.
      de: Bei uns werden Sie auch am Sonntag arbeiten.
      it: Da noi lavorerà anche la domenica.
      fr: Chez nous, vous travaillerez aussi le dimanche.
  - speaker: Curdin
    rm: Negin problem. E con vegnel jeu a gudignar?
    meanings:
      en: No problem. And how much will I earn?
      de: Kein Problem. Und wie viel werde ich verdienen?
      it: Nessun problema. E quanto guadagnerò?
      fr: Pas de problème. Et combien vais-je gagner ?
  - speaker: Silvia
    rm: Ton sco a Turitg. Cura savesses Vus entscheiver?
    meanings:
      en: As much as in Zurich. When could you start?
      de: So viel wie in Zürich. Wann könnten Sie anfangen?
      it: Tanto quanto a Zurigo. Quando potrebbe cominciare?
      fr: Autant qu'à Zurich. Quand pourriez-vous commencer ?
  - speaker: Curdin
    rm: Igl emprem da december, sche quei va per Vus.
    meanings:
      en: On the first of December, if that suits you.
      de: Am ersten Dezember, wenn das für Sie geht.
      it: Il primo dicembre, se per Lei va bene.
      fr: Le premier décembre, si cela vous convient.
  - speaker: Silvia
    rm: Fuss ei pusseivel empau pli baul? Nies cuschinier ei malsauns.
    meanings:
      en: Would a little earlier be possible? Our cook is ill.
      de: Wäre es etwas früher möglich? Unser Koch ist krank.
      it: Sarebbe possibile un po' prima? Il nostro cuoco è malato.
      fr: Serait-ce possible un peu plus tôt ? Notre cuisinier est malade.
  - speaker: Curdin
    rm: Secapescha. Cura duvreis Vus mei?
    meanings:
      en: Of course. When do you need me?
      de: Natürlich. Wann brauchen Sie mich?
      it: Certo. Quando ha bisogno di me?
      fr: Bien sûr. Quand avez-vous besoin de moi ?
  - speaker: Silvia
    rm: En diesch minutas. Curonta hosps spetgan sil gentar!
    meanings:
      en: In ten minutes. Forty guests are waiting for lunch!
      de: In zehn Minuten. Vierzig Gäste warten auf das Mittagessen!
      it: Tra dieci minuti. Quaranta ospiti aspettano il pranzo!
      fr: Dans dix minutes. Quarante clients attendent leur repas de midi !
