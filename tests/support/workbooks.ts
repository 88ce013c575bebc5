import writeExcelFile from 'write-excel-file/node';

export const aWorkbook = (rows) => writeExcelFile(rows).toBuffer();
