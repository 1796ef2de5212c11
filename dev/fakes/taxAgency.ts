import type { HttpRequest, HttpResponse } from "@bielora/connectors/http/transport";

/** Answers a Verifactu request, giving every record the result in `resultXml`. */
export async function answerVerifactuRequest(
  request: HttpRequest,
  resultXml = "<r:EstadoRegistro>Correcto</r:EstadoRegistro>",
): Promise<HttpResponse> {
  const invoiceIds = [...(request.body ?? "").matchAll(/<sf:IDFactura>(.*?)<\/sf:IDFactura>/g)];
  const lines = invoiceIds.map(
    ([, idXml]) =>
      `<r:RespuestaLinea><r:IDFactura>${idXml}</r:IDFactura>${resultXml}</r:RespuestaLinea>`,
  );
  const xml = `<env:Envelope><env:Body><r:RespuestaRegFactuSistemaFacturacion>
    <r:TiempoEsperaEnvio>60</r:TiempoEsperaEnvio>${lines.join("")}
  </r:RespuestaRegFactuSistemaFacturacion></env:Body></env:Envelope>`;
  return { status: 200, headers: {}, body: Buffer.from(xml) };
}
