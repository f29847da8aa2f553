import type { TableLayout } from './import-table.js';

const ODOMETER_HEADERS = {
  odometer: ['Odometer', 'Odometer Reading', 'Odometer km', 'Odometer mi', 'Odo', 'Mileage', 'Kilometres', 'Kilometers', 'km', 'Miles'],
  odometerUnit: ['Odometer Unit', 'Mileage Unit', 'Distance Unit'],
};

export const CUSTOMER_LAYOUT: TableLayout = {
  requiredFieldGroups: [['name', 'firstName', 'lastName', 'company'], ['phone']],
  headersByField: {
    name: ['Name', 'Full Name', 'Customer Name', 'Customer Full Name', 'Display Name', 'Contact Name', 'Client Name', 'Customer', 'Client'],
    firstName: ['First Name', 'Given Name'],
    middleName: ['Middle Name'],
    lastName: ['Last Name', 'Family Name', 'Surname'],
    company: ['Company', 'Company Name', 'Organization Name', 'Organization 1 - Name', 'Organization', 'Business Name'],
    phone: ['Mobile', 'Mobile Phone', 'Mobile Number', 'Cell', 'Cell Phone', 'Phone', 'Phone Number', 'Phone No', 'Telephone', 'Tel', 'Primary Phone', 'Main Phone', 'Phone 1 - Value', 'Phone 2 - Value', 'Home Phone', 'Business Phone', 'Work Phone'],
    email: ['Email', 'Email Address', 'Main Email', 'E-mail 1 - Value'],
    address: ['Address', 'Billing Address', 'Street Address', 'Address 1 - Formatted'],
    isSmsRefused: ['No SMS', 'SMS Opt Out', 'Do Not Text'],
    plate: ['Plate', 'License Plate', 'Licence Plate', 'Number Plate', 'Plate Number', 'Registration', 'Registration Number', 'Reg', 'Reg No'],
    make: ['Make', 'Vehicle Make', 'Manufacturer'],
    model: ['Model', 'Vehicle Model'],
    year: ['Year', 'Vehicle Year', 'Model Year'],
    vin: ['VIN', 'VIN Number', 'Chassis Number'],
    ...ODOMETER_HEADERS,
  },
};

export const PART_LAYOUT: TableLayout = {
  requiredFieldGroups: [['sku'], ['name']],
  headersByField: {
    sku: ['SKU', 'Part Number', 'Part No', 'Item Number', 'Item No', 'Item Code', 'Product Code', 'Part #', 'Item #', 'Code'],
    name: ['Name', 'Part Name', 'Item Name', 'Product Name', 'Product/Service Name', 'Description', 'Item Description', 'Part Description'],
    qty: ['Quantity', 'Qty', 'Quantity on Hand', 'Qty on Hand', 'On Hand', 'In Stock', 'Stock'],
    cost: ['Cost', 'Unit Cost', 'Cost Price', 'Purchase Cost', 'Purchase Price'],
    price: ['Price', 'Sales Price', 'Sale Price', 'Selling Price', 'Sell Price', 'Retail Price', 'Retail', 'Unit Price', 'List Price'],
    minQty: ['Min Quantity', 'Minimum Quantity', 'Min Qty', 'Minimum', 'Min', 'Min Stock', 'Minimum Level', 'Reorder Point', 'Reorder Level'],
    location: ['Location'],
  },
};

export const LOG_ENTRY_LAYOUT: TableLayout = {
  requiredFieldGroups: [['date'], ['description', 'notes'], ['odometer']],
  headersByField: {
    date: ['Date', 'Service Date'],
    description: ['Description', 'Service', 'Services', 'Work', 'Work Done', 'Title'],
    notes: ['Notes', 'Note', 'Comments'],
    cost: ['Total Cost', 'Cost', 'Total', 'Amount', 'Price'],
    ...ODOMETER_HEADERS,
  },
};
