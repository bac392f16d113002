id: at-the-pharmacy
chapterId: health
titles:
  en: At the pharmacy
  de: In der Apotheke
  it: In farmacia
  fr: À la pharmacie
setting:
  en: Just before closing time, a tired-looking Reto comes into Flurina's pharmacy.
  de: Kurz vor Ladenschluss kommt Reto sichtlich müde in Flurinas Apotheke.
  it: Poco prima della chiusura, Reto entra con aria stanca nella farmacia di Flurina.
  fr: Juste avant la fermeture, Reto entre, l'air fatigué, dans la pharmacie de Flurina.
lines:
  - speaker: Flurina
    rm: Buna sera! Co sai jeu gidar Vus?
    meanings:
      en: Good evening! How can I help you?
      de: Guten Abend! Wie kann ich Ihnen helfen?
      it: Buonasera! Come posso aiutarLa?
      fr: Bonsoir ! Comment puis-je vous aider ?
  - speaker: Reto
    rm: Igl ei urgent. Tgei gida, sch'ins sto adina tuoscher?
    meanings:
      en: It's urgent. What helps if you can't stop coughing?
      de: Es ist dringend. Was hilft, wenn man ständig husten muss?
      it: È urgente. Che cosa aiuta, se si continua a tossire?
      fr: C'est urgent. Qu'est-ce qui soulage quand on tousse sans arrêt ?
  - speaker: Flurina
    rm: Cuoza quei gia in pèr dis?
    meanings:
      en: Has this been going on for a few days?
      de: Dauert das schon ein paar Tage?
      it: Dura già da qualche giorno?
      fr: Cela dure déjà depuis quelques jours ?
  - speaker: Reto
    rm: Gie, dapi treis notgs sai jeu strusch durmir.
    meanings:
      en: Yes, for three nights I've hardly been able to sleep.
      de: Ja, seit drei Nächten kann ich kaum schlafen.
      it: Sì, da tre notti riesco a malapena a dormire.
      fr: Oui, depuis trois nuits, j'arrive à peine à dormir.
  - speaker: Flurina
    rm: Lu cussegliel jeu a Vus questa medischina.
    meanings:
      en: Then I'd advise you to try this medicine.
      de: Dann rate ich Ihnen zu dieser Medizin.
      it: Allora Le consiglio questa medicina.
      fr: Alors je vous conseille ce remède.
  - speaker: Reto
    rm: Cons daguots drova ei?
    meanings:
      en: How many drops does it take?
      de: Wie viele Tropfen braucht es?
      it: Quante gocce ci vogliono?
      fr: Combien de gouttes faut-il ?
  - speaker: Flurina
    rm: Diesch, treis gadas per di, mo mai cul magun vit.
    meanings:
      en: Ten, three times a day, but never on an empty stomach.
      de: Zehn, dreimal am Tag, aber nie auf leeren Magen.
      it: Dieci, tre volte al giorno, ma mai a stomaco vuoto.
      fr: Dix, trois fois par jour, mais jamais l'estomac vide.
  - speaker: Reto
    rm: Dei a mi la butteglia gronda, per plascher.
    meanings:
      en: Give me the big bottle, please.
      de: Geben Sie mir bitte die grosse Flasche.
      it: Mi dia la bottiglia grande, per favore.
      fr: Donnez-moi la grande bouteille, s'il vous plaît.
  - speaker: Flurina
    rm: Bugen. E stei dus dis en letg, Vus duvreis ruaus.
    meanings:
      en: Certainly. And stay in bed for two days, you need rest.
      de: Gern. Und bleiben Sie zwei Tage im Bett, Sie brauchen Ruhe.
      it: Volentieri. E stia a letto due giorni, ha bisogno di riposo.
      fr: Volontiers. Et restez deux jours au lit, vous avez besoin de repos.
  - speaker: Reto
    rm: Jeu? Jeu sun sauns. Ils daguots ein buca per mei.
    meanings:
      en: Me? I'm healthy. The drops aren't for me.
      de: Ich? Ich bin gesund. Die Tropfen sind nicht für mich.
      it: Io? Io sono sano. Le gocce non sono per me.
      fr: Moi ? Je suis en bonne santé. Les gouttes ne sont pas pour moi.
  - speaker: Flurina
    rm: Per tgi ein els lu?
    meanings:
      en: Who are they for, then?
      de: Für wen sind sie dann?
      it: E allora per chi sono?
      fr: Pour qui sont-elles, alors ?
  - speaker: Reto
    rm: Per miu vischin. Jeu audel el tras la preit!
    meanings:
      en: For my neighbour. I can hear him through the wall!
      de: Für meinen Nachbarn. Ich höre ihn durch die Wand!
      it: Per il mio vicino. Lo sento attraverso la parete!
      fr: Pour mon voisin. Je l'entends à travers le mur !
