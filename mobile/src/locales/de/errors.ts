import type { Translations } from '../types';

export const errors: Translations['errors'] = {
  loadTitle: 'Laden fehlgeschlagen',
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Starten Sie Stayfob neu. Falls das wieder passiert, hilft die Rezeption weiter.',
    restart: 'Neu starten',
  },
  reasons: {
    network: 'Keine Verbindung. Prüfen Sie WLAN oder mobile Daten und versuchen Sie es erneut.',
    invalid_request:
      'Einige Angaben wurden nicht angenommen. Prüfen Sie diese und versuchen Sie es erneut.',
    unauthenticated: 'Sie wurden abgemeldet. Melden Sie sich erneut an.',
    invalid_code:
      'Der Code ist falsch oder abgelaufen. Verwenden Sie den neuesten Code oder fordern Sie einen neuen an.',
    no_stay: 'Sie haben hier keinen aktiven Aufenthalt. Checken Sie unter „Aufenthalt“ ein.',
    expired: 'Dieser Aufenthalt ist beendet. Wenden Sie sich zum Verlängern an das Hotel.',
    not_granted: 'Ihr Schlüssel gilt hier nicht. Das Hotel kann den Zugang freigeben.',
    outside_hours: 'Zurzeit geschlossen. Kommen Sie während der Öffnungszeiten wieder.',
    forbidden: 'Mit Ihrem Konto ist das nicht möglich. Melden Sie sich mit einem anderen an.',
    not_found:
      'Dieser Eintrag existiert nicht mehr. Gehen Sie zurück und aktualisieren Sie die Liste.',
    booking_not_found:
      'Wir finden diese Buchung nicht. Prüfen Sie Code und Nachnamen. Vielleicht läuft sie auf eine andere E-Mail-Adresse.',
    device_offline:
      'Dieses Gerät ist offline. Versuchen Sie es später oder wenden Sie sich an die Rezeption.',
    deadline_exceeded:
      'Die Verbindung war zu langsam, daher wurde nichts gesendet. Versuchen Sie es erneut.',
    checkin_not_open: 'Der Check-in ist noch nicht möglich. Versuchen Sie es ab der Check-in-Zeit.',
    room_not_ready:
      'Ihr Zimmer ist noch nicht bereit. Versuchen Sie es in Kürze erneut oder wenden Sie sich an das Hotel.',
    already_checked_in: 'Sie sind bereits eingecheckt. Checken Sie zuerst aus.',
    invalid_status: 'Das ist für diesen Aufenthalt nicht mehr möglich. Die Rezeption hilft weiter.',
    in_use: 'Das ist während eines Aufenthalts nicht möglich. Versuchen Sie es nach dem Check-out.',
    duplicate: 'Das gibt es bereits. Ändern Sie die Angabe und versuchen Sie es erneut.',
    payload_too_large: 'Das ist zu lang zum Speichern. Kürzen Sie es und versuchen Sie es erneut.',
    rate_limited: 'Zu viele Versuche. Warten Sie kurz und versuchen Sie es erneut.',
    internal_error: 'Bei uns ist etwas schiefgelaufen. Versuchen Sie es erneut.',
    unavailable: 'Stayfob ist gerade nicht erreichbar. Versuchen Sie es gleich noch einmal.',
  },
  retryAfter: 'Zu viele Versuche. Versuchen Sie es in %{duration} erneut.',
  checkInOpens: 'Der Check-in ist ab %{time} möglich.',
  roomStatus: {
    occupied: 'Zimmer %{room} ist belegt. Checken Sie den Gast zuerst aus.',
    needs_cleaning:
      'Zimmer %{room} muss gereinigt werden. Markieren Sie es als sauber oder wählen Sie ein anderes.',
    out_of_service: 'Zimmer %{room} ist außer Betrieb. Wählen Sie ein anderes.',
    vacant_clean:
      'Der Status von Zimmer %{room} hat sich gerade geändert. Versuchen Sie es erneut.',
  },
  roomReserved:
    'Zimmer %{room} ist reserviert (%{dates}). Verlegen oder stornieren Sie zuerst diesen Aufenthalt.',
  occupiedRequiresCheckIn:
    'Ein Zimmer wird erst durch einen Check-in belegt. Wählen Sie einen anderen Status.',
  roomTypeHasRooms: {
    one: '%{count} Zimmer hat diesen Typ. Weisen Sie ihm zuerst einen anderen zu.',
    other: '%{count} Zimmer haben diesen Typ. Weisen Sie ihnen zuerst einen anderen zu.',
  },
  roomTypeHasStays: {
    one: '%{count} Aufenthalt hat diesen Zimmertyp. Ändern oder stornieren Sie ihn zuerst.',
    other: '%{count} Aufenthalte haben diesen Zimmertyp. Ändern oder stornieren Sie diese zuerst.',
  },
  areaDevice: 'Dieses Gerät öffnet einen Bereich. Ändern oder löschen Sie es unter „Bereiche“.',
  stayStatus: {
    booked: 'Dieser Aufenthalt hat noch nicht begonnen. Versuchen Sie es nach dem Check-in.',
    checked_in:
      'Das ist nach dem Check-in nicht möglich. Beenden Sie den Aufenthalt mit dem Check-out.',
    checked_out:
      'Dieser Aufenthalt ist bereits beendet. Für einen neuen ist eine neue Buchung nötig.',
    cancelled: 'Dieser Aufenthalt wurde storniert. Für einen neuen ist eine neue Buchung nötig.',
  },
  duplicateValue: {
    number: 'Ein anderes Zimmer hat bereits diese Nummer. Wählen Sie eine andere.',
    gateway_address: 'Ein anderes Gerät hat bereits diese Gateway-Adresse. Wählen Sie eine andere.',
  },
};
