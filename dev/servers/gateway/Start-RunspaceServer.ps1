using namespace System.Security.Cryptography
using namespace System.Security.Cryptography.X509Certificates

# Prints a new self-signed certificate for the loopback addresses, then serves runspaces until stdin closes.
$ErrorActionPreference = 'Stop'
$PSStyle.OutputRendering = 'PlainText'
Add-Type -Path (Join-Path $PSScriptRoot 'RunspaceServer.cs')

$key = [ECDsa]::Create([ECCurve+NamedCurves]::nistP256)
$request = [CertificateRequest]::new('CN=Poshdeck mock gateway', $key, [HashAlgorithmName]::SHA256)
$names = [SubjectAlternativeNameBuilder]::new()
$names.AddDnsName('localhost')
$names.AddIpAddress([ipaddress]::Loopback)
$request.CertificateExtensions.Add($names.Build())
$certificate = $request.CreateSelfSigned([datetime]::Now.AddDays(-1), [datetime]::Now.AddDays(30))
$identity = @{ cert = $certificate.ExportCertificatePem(); key = $key.ExportPkcs8PrivateKeyPem() }
[Console]::Out.WriteLine(($identity | ConvertTo-Json -Compress))

[RunspaceServer]::Run()
