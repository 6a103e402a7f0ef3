import type { TextDocument } from '@/models/document';

export const CREDITS_DOCUMENT: TextDocument = {
  title: 'Data credits',
  sections: [
    {
      title: 'Stories',
      description:
        'The stories in Lorepike’s own catalog are model-written: an AI model wrote them from existing legends and records, and a second model pass reviewed the facts. Access was not checked on site. Cases from members and from imported lists carry their own credit.',
    },
    {
      title: 'Coordinates',
      description:
        'Catalog coordinates come from Wikipedia and its National Register of Historic Places lists, the Historical Marker Database, the USGS Geographic Names Information System, the Texas Historical Commission’s markers and Atlas Obscura.',
    },
    {
      title: 'Place names',
      description:
        'Town names and populations are from GeoNames (geonames.org), under CC BY 4.0. Small towns and ZIP codes are from the open-source zipcodes database.',
    },
    {
      title: 'Maps and roads',
      description:
        'Maps © Mapbox. Map and road data © OpenStreetMap contributors, under the Open Database License.',
    },
    {
      title: 'Type and icons',
      description:
        'Fraunces and Inter are used under the SIL Open Font License, Ionicons under the MIT License, and Material Design Icons under the Apache License 2.0.',
    },
  ],
};
