using System;
using System.Collections.Concurrent;
using System.Collections.Generic;
using System.Collections.ObjectModel;
using System.Globalization;
using System.Management.Automation;
using System.Management.Automation.Host;
using System.Management.Automation.Runspaces;
using System.Net;
using System.Security;
using System.Text.Json;
using System.Threading.Tasks;

// One runspace for each mock session. Requests and events are JSON lines on stdin and stdout: see RunspacePool.ts.
public static class RunspaceServer
{
    public static void Run()
    {
        var sessions = new Dictionary<string, SessionHost>();
        for (string line; (line = Console.In.ReadLine()) != null;)
        {
            var request = JsonSerializer.Deserialize<Dictionary<string, string>>(line);
            string sessionId = request["sessionId"];
            switch (request["type"])
            {
                case "open": sessions[sessionId] = new SessionHost(sessionId, request["text"]); break;
                case "input": sessions[sessionId].HandleInput(request["text"]); break;
                case "cancel": sessions[sessionId].Cancel(); break;
                case "close": sessions[sessionId].Close(); sessions.Remove(sessionId); break;
            }
        }
    }
}

public class SessionHost : PSHost
{
    readonly string sessionId;
    readonly Runspace runspace;
    readonly SessionInterface userInterface;
    readonly BlockingCollection<string> answers = new BlockingCollection<string>();
    volatile PowerShell pipeline;
    volatile bool isPrompting;

    public SessionHost(string sessionId, string languageMode)
    {
        this.sessionId = sessionId;
        userInterface = new SessionInterface(this);
        var state = InitialSessionState.CreateDefault2();
        state.LanguageMode = Enum.Parse<PSLanguageMode>(languageMode);
        runspace = RunspaceFactory.CreateRunspace(this, state);
        runspace.Open();
    }

    public void SendEvent(string type, string text = "") =>
        Console.Out.WriteLine(JsonSerializer.Serialize(new { sessionId, type, text }));

    public void HandleInput(string text)
    {
        if (isPrompting) { isPrompting = false; answers.Add(text); return; }
        var command = PowerShell.Create(runspace).AddScript(text);
        command.Commands.Commands[0].MergeMyResults(PipelineResultTypes.Error, PipelineResultTypes.Output);
        pipeline = command.AddCommand("Out-Host");
        var invocation = command.BeginInvoke();
        Task.Run(() =>
        {
            try { command.EndInvoke(invocation); }
            catch (PipelineStoppedException) { }
            catch (RuntimeException exception) { userInterface.WriteErrorLine(exception.Message); }
            pipeline = null;
            SendEvent("ready");
        });
    }

    public string ReadAnswer(string label, bool isSecret)
    {
        isPrompting = true;
        SendEvent("output", label);
        SendEvent(isSecret ? "secretPrompt" : "prompt");
        return answers.Take() ?? throw new PipelineStoppedException();
    }

    public void Cancel()
    {
        pipeline?.BeginStop(null, null);
        if (isPrompting) { isPrompting = false; answers.Add(null); }
    }

    public void Close() { Cancel(); runspace.CloseAsync(); }

    public override string Name => "MockGatewayHost";
    public override Version Version => new Version(1, 0);
    public override Guid InstanceId { get; } = Guid.NewGuid();
    public override PSHostUserInterface UI => userInterface;
    public override CultureInfo CurrentCulture => CultureInfo.CurrentCulture;
    public override CultureInfo CurrentUICulture => CultureInfo.CurrentUICulture;
    public override void SetShouldExit(int exitCode) => SendEvent("exit");
    public override void EnterNestedPrompt() => throw new NotSupportedException();
    public override void ExitNestedPrompt() => throw new NotSupportedException();
    public override void NotifyBeginApplication() { }
    public override void NotifyEndApplication() { }
}

public class SessionInterface : PSHostUserInterface
{
    readonly SessionHost host;
    public SessionInterface(SessionHost host) => this.host = host;

    public override PSHostRawUserInterface RawUI => null;
    public override void Write(string text) => host.SendEvent("output", text);
    public override void Write(ConsoleColor foreground, ConsoleColor background, string text) => Write(text);
    public override void WriteLine(string text) => Write(text + "\n");
    public override void WriteErrorLine(string text) => WriteLine(text);
    public override void WriteDebugLine(string text) => WriteLine("DEBUG: " + text);
    public override void WriteVerboseLine(string text) => WriteLine("VERBOSE: " + text);
    public override void WriteWarningLine(string text) => WriteLine("WARNING: " + text);
    public override void WriteProgress(long sourceId, ProgressRecord record) { }
    public override string ReadLine() => host.ReadAnswer("", false);
    public override SecureString ReadLineAsSecureString() => ReadSecret("");
    SecureString ReadSecret(string label) => new NetworkCredential("", host.ReadAnswer(label, true)).SecurePassword;

    public override Dictionary<string, PSObject> Prompt(string caption, string message, Collection<FieldDescription> fields)
    {
        var values = new Dictionary<string, PSObject>();
        foreach (var field in fields)
        {
            string label = field.Name + ":\n";
            bool isSecret = field.ParameterTypeName == nameof(SecureString);
            values[field.Name] = new PSObject(isSecret ? ReadSecret(label) : (object)host.ReadAnswer(label, false));
        }
        return values;
    }

    public override int PromptForChoice(string caption, string message, Collection<ChoiceDescription> choices, int defaultIndex)
    {
        WriteLine(message);
        for (int index = 0; index < choices.Count; index++) WriteLine($"[{index}] {choices[index].Label.Replace("&", "")}");
        return int.TryParse(ReadLine(), out int choiceIndex) ? choiceIndex : defaultIndex;
    }

    public override PSCredential PromptForCredential(string caption, string message, string user, string target) =>
        new PSCredential(host.ReadAnswer("User:\n", false), ReadSecret("Password:\n"));

    public override PSCredential PromptForCredential(
        string caption, string message, string user, string target, PSCredentialTypes types, PSCredentialUIOptions options) =>
        PromptForCredential(caption, message, user, target);
}
