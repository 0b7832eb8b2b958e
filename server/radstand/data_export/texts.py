from radstand.language import Language

README_TEXTS = {
    Language.GERMAN: """\
Deine Daten bei Radstand

data/    Eine JSON-Datei je Art von Daten, etwa vehicles.json (Fahrzeuge) und
         diary_entries.json (Tagebuch). "vehicleId" verweist auf die "id" eines Fahrzeugs.
photos/  Deine Fotos, ein Ordner je Fahrzeug. data/photos.json beschreibt sie.

Beträge sind in Cent angegeben, Strecken in Kilometern und Zeitpunkte in UTC.
""",
    Language.ENGLISH: """\
Your data at Radstand

data/    One JSON file for each kind of data, such as vehicles.json and diary_entries.json.
         "vehicleId" refers to the "id" of a vehicle.
photos/  Your photos, in one folder for each vehicle. data/photos.json describes them.

Amounts are in cents, distances in kilometres and times in UTC.
""",
}
