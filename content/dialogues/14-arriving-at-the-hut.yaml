id: arriving-at-the-hut
chapterId: mountains
titles:
  en: Arriving at the hut
  de: Ankunft in der Hütte
  it: L'arrivo in capanna
  fr: L'arrivée à la cabane
setting:
  en: Martin reaches a mountain hut at dusk, dripping wet. Flurina, the warden, opens the door.
  de: Martin erreicht in der Dämmerung tropfnass eine Berghütte. Die Hüttenwartin Flurina öffnet die Tür.
  it: Al tramonto Martin arriva fradicio a una capanna. Flurina, la guardiana, apre la porta.
  fr: À la tombée du jour, Martin arrive trempé à une cabane. Flurina, la gardienne, ouvre la porte.
lines:
  - speaker: Flurina
    rm: Buna sera e beinvegni en nossa camona!
    meanings:
      en: Good evening and welcome to our hut!
      de: Guten Abend und willkommen in unserer Hütte!
      it: Buonasera e benvenuto nella nostra capanna!
      fr: Bonsoir et bienvenue dans notre cabane !
  - speaker: Martin
    rm: Buna sera! Jeu hai reservau in letg per questa notg.
    meanings:
      en: Good evening! I've booked a bed for tonight.
      de: Guten Abend! Ich habe für heute Nacht ein Bett reserviert.
      it: Buonasera! Ho prenotato un letto per stanotte.
      fr: Bonsoir ! J'ai réservé un lit pour cette nuit.
  - speaker: Flurina
    rm: Vossa giacca ei tut bletscha. Ha ei pluiu sil pass?
    meanings:
      en: Your jacket is all wet. Did it rain on the pass?
      de: Ihre Jacke ist ganz nass. Hat es auf dem Pass geregnet?
      it: La Sua giacca è tutta bagnata. Ha piovuto sul passo?
      fr: Votre veste est toute mouillée. Il a plu au col ?
  - speaker: Martin
    rm: Gie, e lu hai jeu piars la senda ella brentina.
    meanings:
      en: Yes, and then I lost the path in the fog.
      de: Ja, und dann habe ich im Nebel den Weg verloren.
      it: Sì, e poi ho perso il sentiero nella nebbia.
      fr: Oui, et ensuite j'ai perdu le sentier dans le brouillard.
  - speaker: Flurina
    rm: Contas uras haveis Vus duvrau?
    meanings:
      en: How many hours did it take you?
      de: Wie viele Stunden haben Sie gebraucht?
      it: Quante ore ci ha messo?
      fr: Combien d'heures avez-vous mis ?
  - speaker: Martin
    rm: Siat! Igl ei teis, e miu sacados ei grevs.
    meanings:
      en: Seven! It's steep, and my rucksack is heavy.
      de: Sieben! Es ist steil, und mein Rucksack ist schwer.
      it: Sette! È ripido, e il mio zaino è pesante.
      fr: Sept ! C'est raide, et mon sac à dos est lourd.
  - speaker: Flurina
    rm: Ussa saveis Vus ruassar. Jeu hai gia fatg fiug.
    meanings:
      en: Now you can rest. I've already made a fire.
      de: Jetzt können Sie ausruhen. Ich habe schon Feuer gemacht.
      it: Adesso può riposare. Ho già acceso il fuoco.
      fr: Maintenant, vous pouvez vous reposer. J'ai déjà fait du feu.
  - speaker: Martin
    rm: Engraziel. Dat ei aunc enzatgei da magliar?
    meanings:
      en: Thank you. Is there still something to eat?
      de: Danke. Gibt es noch etwas zu essen?
      it: Grazie. C'è ancora qualcosa da mangiare?
      fr: Merci. Y a-t-il encore quelque chose à manger ?
  - speaker: Flurina
    rm: Ei dat suppa, paun frestg e tuorta cun groma.
    meanings:
      en: There's soup, fresh bread and cake with cream.
      de: Es gibt Suppe, frisches Brot und Torte mit Rahm.
      it: Ci sono minestra, pane fresco e torta con la panna.
      fr: Il y a de la soupe, du pain frais et du gâteau à la crème.
  - speaker: Martin
    rm: Tuorta? Tgi ha purtau tut quei tochen cheu?
    meanings:
      en: Cake? Who carried all that up here?
      de: Torte? Wer hat das alles bis hierher getragen?
      it: Torta? Chi ha portato tutto questo fin qui?
      fr: Du gâteau ? Qui a porté tout cela jusqu'ici ?
  - speaker: Flurina
    rm: La pendiculara, secapescha. Ella drova mo diesch minutas.
    meanings:
      en: The cable car, of course. It only takes ten minutes.
      de: Die Luftseilbahn natürlich. Sie braucht nur zehn Minuten.
      it: La funivia, naturalmente. Ci mette solo dieci minuti.
      fr: Le téléphérique, bien sûr. Il ne met que dix minutes.
  - speaker: Martin
    rm: Tgei? Ei dat ina pendiculara?
    meanings:
      en: What? There's a cable car?
      de: Was? Es gibt eine Luftseilbahn?
      it: Cosa? C'è una funivia?
      fr: Quoi ? Il y a un téléphérique ?
