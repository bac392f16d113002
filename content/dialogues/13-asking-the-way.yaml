id: asking-the-way
chapterId: travel
titles:
  en: The way to the museum
  de: Der Weg zum Museum
  it: La strada per il museo
  fr: Le chemin du musée
setting:
  en: Outside the station, Silvia asks Placi, an elderly man in no hurry, for directions.
  de: Vor dem Bahnhof fragt Silvia einen älteren Herrn nach dem Weg. Placi hat es nicht eilig.
  it: Davanti alla stazione Silvia chiede la strada a Placi, un signore anziano che non ha fretta.
  fr: Devant la gare, Silvia demande son chemin à Placi, un vieux monsieur qui n'est pas pressé.
lines:
  - speaker: Silvia
    rm: Perstgisei, nua sesanfla il museum?
    meanings:
      en: Excuse me, where is the museum?
      de: Entschuldigen Sie, wo befindet sich das Museum?
      it: Scusi, dove si trova il museo?
      fr: Excusez-moi, où se trouve le musée ?
  - speaker: Placi
    rm: El marcau vegl. Traversei la via e mei adina agradora.
    meanings:
      en: In the old town. Cross the street and keep going straight ahead.
      de: In der Altstadt. Überqueren Sie die Strasse und gehen Sie immer geradeaus.
      it: Nel centro storico. Attraversi la strada e vada sempre dritto.
      fr: Dans la vieille ville. Traversez la rue et allez toujours tout droit.
  - speaker: Silvia
    rm: Tochen tier la cruschada?
    meanings:
      en: As far as the crossroads?
      de: Bis zur Kreuzung?
      it: Fino all'incrocio?
      fr: Jusqu'au carrefour ?
  - speaker: Placi
    rm: Gie. Mei leu a seniester e lu viers la baselgia.
    meanings:
      en: Yes. Go left there and then towards the church.
      de: Ja. Gehen Sie dort nach links und dann in Richtung Kirche.
      it: Sì. Lì vada a sinistra e poi verso la chiesa.
      fr: Oui. Là, allez à gauche, puis vers l'église.
  - speaker: Silvia
    rm: Eis ei lunsch?
    meanings:
      en: Is it far?
      de: Ist es weit?
      it: È lontano?
      fr: C'est loin ?
  - speaker: Placi
    rm: Na, mo tschun minutas. L'entrada ei da vart dretga.
    meanings:
      en: No, only five minutes. The entrance is on the right.
      de: Nein, nur fünf Minuten. Der Eingang ist auf der rechten Seite.
      it: No, solo cinque minuti. L'entrata è sulla destra.
      fr: Non, cinq minutes seulement. L'entrée est sur la droite.
  - speaker: Silvia
    rm: Engraziel! Jeu stoi far prescha, il museum arva allas duas.
    meanings:
      en: Thank you! I must hurry, the museum opens at two.
      de: Danke! Ich muss mich beeilen, das Museum öffnet um zwei.
      it: Grazie! Devo sbrigarmi, il museo apre alle due.
      fr: Merci ! Je dois me dépêcher, le musée ouvre à deux heures.
  - speaker: Placi
    rm: Curri buc! Vegni cun mei, jeu accumpognel Vus.
    meanings:
      en: Don't run! Come with me, I'll walk you there.
      de: Rennen Sie nicht! Kommen Sie mit mir, ich begleite Sie.
      it: Non corra! Venga con me, La accompagno.
      fr: Ne courez pas ! Venez avec moi, je vous accompagne.
  - speaker: Silvia
    rm: Bugen, mo arrivein nus lu buca memia tard?
    meanings:
      en: Gladly, but won't we arrive too late then?
      de: Gern, aber kommen wir dann nicht zu spät an?
      it: Volentieri, ma così non arriviamo troppo tardi?
      fr: Volontiers, mais n'allons-nous pas arriver trop tard ?
  - speaker: Placi
    rm: Segir buc. Jeu hai la clav dil museum en sac!
    meanings:
      en: Certainly not. I have the key to the museum in my pocket!
      de: Sicher nicht. Ich habe den Schlüssel des Museums in der Tasche!
      it: No di certo. Ho in tasca la chiave del museo!
      fr: Sûrement pas. J'ai la clé du musée dans ma poche !
