id: phone-call
chapterId: grammar
titles:
  en: A phone call
  de: Ein Anruf
  it: Una telefonata
  fr: Un coup de téléphone
setting:
  en: Ursina phones her grandfather Gieri, who sounds a little out of breath.
  de: Ursina ruft ihren Grossvater Gieri an, der etwas ausser Atem klingt.
  it: Ursina telefona a suo nonno Gieri, che sembra un po' senza fiato.
  fr: Ursina téléphone à son grand-père Gieri, qui semble un peu essoufflé.
lines:
  - speaker: Ursina
    rm: Tgau, tat, cheu ei Ursina. Disturbel jeu?
    meanings:
      en: Hi, Grandpa, it's Ursina. Am I disturbing you?
      de: Hallo, Grossvater, hier ist Ursina. Störe ich?
      it: Ciao, nonno, sono Ursina. Disturbo?
      fr: Salut, grand-père, c'est Ursina. Je te dérange ?
  - speaker: Gieri
    rm: Insumma buc! Ti telefoneschas aschi darar.
    meanings:
      en: Not at all! You phone so rarely.
      de: Überhaupt nicht! Du rufst so selten an.
      it: Per niente! Telefoni così di rado.
      fr: Pas du tout ! Tu téléphones si rarement.
  - speaker: Ursina
    rm: Deplorablamein sai jeu buca vegnir damaun, pervia dalla lavur.
    meanings:
      en: Unfortunately I can't come tomorrow, because of work.
      de: Leider kann ich morgen nicht kommen, wegen der Arbeit.
      it: Purtroppo domani non posso venire, a causa del lavoro.
      fr: Malheureusement, je ne peux pas venir demain, à cause du travail.
  - speaker: Gieri
    rm: Neu pia pusmaun, sche ti has temps.
    meanings:
      en: So come the day after tomorrow, if you have time.
      de: Komm also übermorgen, wenn du Zeit hast.
      it: Allora vieni dopodomani, se hai tempo.
      fr: Viens donc après-demain, si tu as le temps.
  - speaker: Ursina
    rm: Bugen! Jeu tarmettel a ti in messadi, cu jeu partel.
    meanings:
      en: I'd love to! I'll send you a message when I leave.
      de: Gern! Ich schicke dir eine Nachricht, wenn ich abfahre.
      it: Volentieri! Ti mando un messaggio quando parto.
      fr: Volontiers ! Je t'envoie un message quand je pars.
  - speaker: Gieri
    rm: Gliez gida nuot. Jeu anflel buca miu telefonin.
    meanings:
      en: That won't help. I can't find my mobile.
      de: Das hilft nichts. Ich finde mein Handy nicht.
      it: Non serve a niente. Non trovo il mio cellulare.
      fr: Ça ne sert à rien. Je ne trouve pas mon portable.
  - speaker: Ursina
    rm: Il telefonin che ti has cumprau dacuort?
    meanings:
      en: The mobile that you bought recently?
      de: Das Handy, das du kürzlich gekauft hast?
      it: Il cellulare che hai comprato di recente?
      fr: Le portable que tu as acheté récemment ?
  - speaker: Gieri
    rm: Gie. Jeu hai mirau dapertut, schizun ella frestgera.
    meanings:
      en: Yes. I've looked everywhere, even in the fridge.
      de: Ja. Ich habe überall geschaut, sogar im Kühlschrank.
      it: Sì. Ho guardato dappertutto, perfino nel frigorifero.
      fr: Oui. J'ai regardé partout, même dans le frigo.
  - speaker: Ursina
    rm: Jeu audel utschals. Nua eis ti atgnamein?
    meanings:
      en: I can hear birds. Where are you, actually?
      de: Ich höre Vögel. Wo bist du eigentlich?
      it: Sento degli uccelli. Ma dove sei?
      fr: J'entends des oiseaux. Où es-tu, en fait ?
  - speaker: Gieri
    rm: Egl iert, mo cheu eis el era buc.
    meanings:
      en: In the garden, but it isn't here either.
      de: Im Garten, aber hier ist es auch nicht.
      it: In giardino, ma non è neanche qui.
      fr: Au jardin, mais il n'est pas là non plus.
  - speaker: Ursina
    rm: Tat, e tgei tegns ti vid l'ureglia?
    meanings:
      en: Grandpa, and what are you holding to your ear?
      de: Grossvater, und was hältst du ans Ohr?
      it: Nonno, e che cosa tieni all'orecchio?
      fr: Grand-père, et qu'est-ce que tu tiens contre ton oreille ?
  - speaker: Gieri
    rm: Finalmein, cheu eis el! Mo di nuot alla tatta.
    meanings:
      en: At last, here it is! But don't say anything to Grandma.
      de: Endlich, da ist es! Aber sag der Grossmutter nichts.
      it: Finalmente, eccolo! Ma non dire niente alla nonna.
      fr: Enfin, le voilà ! Mais ne dis rien à grand-mère.
