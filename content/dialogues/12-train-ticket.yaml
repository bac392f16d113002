id: train-ticket
chapterId: travel
titles:
  en: A ticket to Disentis
  de: Ein Billett nach Disentis
  it: Un biglietto per Disentis
  fr: Un billet pour Disentis
setting:
  en: Laura, late as usual, runs up to Gieri's counter at Ilanz station.
  de: Laura ist wie immer spät dran und rennt im Bahnhof Ilanz zu Gieris Schalter.
  it: Laura, in ritardo come sempre, corre allo sportello di Gieri alla stazione di Ilanz.
  fr: En retard comme toujours, Laura court au guichet de Gieri, à la gare d'Ilanz.
lines:
  - speaker: Laura
    rm: Bien di! In bigliet per Mustér, per plascher.
    meanings:
      en: Hello! A ticket to Disentis, please.
      de: Guten Tag! Ein Billett nach Disentis, bitte.
      it: Buongiorno! Un biglietto per Disentis, per favore.
      fr: Bonjour ! Un billet pour Disentis, s'il vous plaît.
  - speaker: Gieri
    rm: In bigliet sempel, ni turneis Vus aunc oz?
    meanings:
      en: A single, or are you coming back today?
      de: Einfach, oder kommen Sie heute noch zurück?
      it: Di sola andata, o torna oggi stesso?
      fr: Un aller simple, ou revenez-vous aujourd'hui ?
  - speaker: Laura
    rm: Jeu tuornel questa sera. Secunda classa, per plascher.
    meanings:
      en: I'm coming back this evening. Second class, please.
      de: Ich komme heute Abend zurück. Zweite Klasse, bitte.
      it: Torno stasera. Seconda classe, per favore.
      fr: Je reviens ce soir. Deuxième classe, s'il vous plaît.
  - speaker: Gieri
    rm: Quei fa trenta francs.
    meanings:
      en: That comes to thirty francs.
      de: Das macht dreissig Franken.
      it: Sono trenta franchi.
      fr: Ça fait trente francs.
  - speaker: Laura
    rm: Stoi jeu midar tren a Trun?
    meanings:
      en: Do I have to change trains at Trun?
      de: Muss ich in Trun umsteigen?
      it: Devo cambiare treno a Trun?
      fr: Dois-je changer de train à Trun ?
  - speaker: Gieri
    rm: Na, la colligiaziun ei directa. Partenza allas diesch, binari dus.
    meanings:
      en: No, it's a direct connection. Departure at ten, platform two.
      de: Nein, die Verbindung ist direkt. Abfahrt um zehn, Gleis zwei.
      it: No, il collegamento è diretto. Partenza alle dieci, binario due.
      fr: Non, la liaison est directe. Départ à dix heures, voie deux.
  - speaker: Laura
    rm: Mo igl ei gia las diesch! Jeu munchentel puspei il tren!
    meanings:
      en: But it's ten already! I'm going to miss the train again!
      de: Aber es ist schon zehn! Ich verpasse wieder den Zug!
      it: Ma sono già le dieci! Perdo di nuovo il treno!
      fr: Mais il est déjà dix heures ! Je vais encore rater le train !
  - speaker: Gieri
    rm: Negina prescha, el ha oz tschun minutas retard.
    meanings:
      en: No hurry, it's five minutes late today.
      de: Keine Eile, er hat heute fünf Minuten Verspätung.
      it: Nessuna fretta, oggi ha cinque minuti di ritardo.
      fr: Rien ne presse, il a cinq minutes de retard aujourd'hui.
  - speaker: Laura
    rm: Lu sun jeu inaga pli punctuala ch'il tren! Sin seveser!
    meanings:
      en: Then for once I'm more punctual than the train! Goodbye!
      de: Dann bin ich einmal pünktlicher als der Zug! Auf Wiedersehen!
      it: Allora per una volta sono più puntuale del treno! Arrivederci!
      fr: Alors, pour une fois, je suis plus ponctuelle que le train ! Au revoir !
  - speaker: Gieri
    rm: Bien viadi! Spitgei, Vies bigliet ei aunc cheu!
    meanings:
      en: Have a good trip! Wait, your ticket is still here!
      de: Gute Reise! Warten Sie, Ihr Billett ist noch hier!
      it: Buon viaggio! Aspetti, il Suo biglietto è ancora qui!
      fr: Bon voyage ! Attendez, votre billet est encore là !
