id: at-the-doctor
chapterId: health
titles:
  en: At the doctor's
  de: Bei der Ärztin
  it: Dalla dottoressa
  fr: Chez le médecin
setting:
  en: Placi Derungs, a farmer, is never ill. Today he sits in Martina's surgery, fearing the worst.
  de: Der Bauer Placi Derungs ist nie krank. Heute sitzt er in Martinas Praxis und befürchtet das Schlimmste.
  it: Il contadino Placi Derungs non è mai malato. Oggi è nello studio di Martina e teme il peggio.
  fr: Placi Derungs, paysan, n'est jamais malade. Aujourd'hui, dans le cabinet de Martina, il craint le pire.
lines:
  - speaker: Martina
    rm: Bien di, signur Derungs. Co sesentis Vus?
    meanings:
      en: Good morning, Mr Derungs. How are you feeling?
      de: Guten Tag, Herr Derungs. Wie fühlen Sie sich?
      it: Buongiorno, signor Derungs. Come si sente?
      fr: Bonjour, monsieur Derungs. Comment vous sentez-vous ?
  - speaker: Placi
    rm: Buca bein. Dapi ier hai jeu dolurs dapertut.
    meanings:
      en: Not well. Since yesterday I've had pains everywhere.
      de: Nicht gut. Seit gestern habe ich überall Schmerzen.
      it: Non bene. Da ieri ho dolori dappertutto.
      fr: Pas bien. Depuis hier, j'ai des douleurs partout.
  - speaker: Martina
    rm: Haveis Vus febra? Stueis Vus tuoscher?
    meanings:
      en: Do you have a fever? Have you been coughing?
      de: Haben Sie Fieber? Müssen Sie husten?
      it: Ha la febbre? Le viene da tossire?
      fr: Avez-vous de la fièvre ? Est-ce que vous toussez ?
  - speaker: Placi
    rm: Na, mo mia dunna fa gronds quitaus per mei.
    meanings:
      en: No, but my wife is very worried about me.
      de: Nein, aber meine Frau macht sich grosse Sorgen um mich.
      it: No, ma mia moglie è molto preoccupata per me.
      fr: Non, mais ma femme se fait beaucoup de souci pour moi.
  - speaker: Martina
    rm: Mussei a mi nua ch'ei fa mal.
    meanings:
      en: Show me where it hurts.
      de: Zeigen Sie mir, wo es wehtut.
      it: Mi mostri dove fa male.
      fr: Montrez-moi où ça fait mal.
  - speaker: Placi
    rm: Sche jeu tuchel il frunt, fa ei mal.
    meanings:
      en: If I touch my forehead, it hurts.
      de: Wenn ich die Stirn berühre, tut es weh.
      it: Se mi tocco la fronte, fa male.
      fr: Si je me touche le front, ça fait mal.
  - speaker: Martina
    rm: E sche Vus tucheis il schanugl?
    meanings:
      en: And if you touch your knee?
      de: Und wenn Sie das Knie berühren?
      it: E se si tocca il ginocchio?
      fr: Et si vous vous touchez le genou ?
  - speaker: Placi
    rm: Era! Il venter, il nas, tut fa mal. Gidei mei!
    meanings:
      en: That too! My belly, my nose, everything hurts. Help me!
      de: Auch! Der Bauch, die Nase, alles tut weh. Helfen Sie mir!
      it: Anche lì! La pancia, il naso, fa male tutto. Mi aiuti!
      fr: Là aussi ! Le ventre, le nez, tout fait mal. Aidez-moi !
  - speaker: Martina
    rm: Dei a mi Vies maun. Tgei ei schabegiau ier?
    meanings:
      en: Give me your hand. What happened yesterday?
      de: Geben Sie mir Ihre Hand. Was ist gestern passiert?
      it: Mi dia la mano. Che cosa è successo ieri?
      fr: Donnez-moi votre main. Que s'est-il passé hier ?
  - speaker: Placi
    rm: Jeu sun curdaus en nuegl. Hai jeu ina greva malsogna?
    meanings:
      en: I fell in the cowshed. Have I got a serious illness?
      de: Ich bin im Stall gestürzt. Habe ich eine schwere Krankheit?
      it: Sono caduto nella stalla. Ho una malattia grave?
      fr: Je suis tombé dans l'étable. Est-ce que j'ai une maladie grave ?
  - speaker: Martina
    rm: Na, signur Derungs. Vus haveis mo rut il det!
    meanings:
      en: No, Mr Derungs. You've only broken your finger!
      de: Nein, Herr Derungs. Sie haben sich nur den Finger gebrochen!
      it: No, signor Derungs. Si è solo rotto il dito!
      fr: Non, monsieur Derungs. Vous vous êtes seulement cassé le doigt !
